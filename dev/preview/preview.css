@font-face {
  font-family: Doto-Black;
  src: url('../../android/app/src/main/assets/fonts/Doto-Black.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

* {
  scrollbar-width: none;
}
body {
  margin: 0;
  font-family: Roboto, sans-serif;
  user-select: none;
}
input:focus,
textarea:focus {
  outline: none;
}
#root {
  position: fixed;
  inset: 0;
  display: flex;
  overflow: clip;
}
[data-wallpaper='sample'] #root {
  background: url('./wallpaper.svg') center / cover;
}
[data-wallpaper='white'] #root {
  background: white;
}

/* As on Android: a clipping view never scrolls, and an image is not dragged out of the page. */
[class*='r-overflow-'] {
  overflow: clip !important;
}
img {
  pointer-events: none;
}

/* As on Android: a list scrolls under a row's gesture, and at its top leaves a pull to its sheet. */
[class*='r-overflowY']:not([class*='r-touchAction']) {
  touch-action: pan-down !important;
  &[data-scrolled] {
    touch-action: pan-y !important;
  }
  div:not([class*='r-overflowY']) {
    touch-action: auto !important;
  }
}

/* As on Android: a covered screen keeps its layout. A list would otherwise measure rows as empty. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.system-bars {
  position: fixed;
  inset: 0;
  display: flex;
  gap: 3px;
  padding: 10px 24px;
  font-size: 13px;
  font-weight: 500;
  color: white;
  pointer-events: none;
  &.dark-status,
  &.dark-navigation::after {
    color: #101210;
  }
  span {
    flex: 1;
  }
  svg {
    width: 16px;
    height: 16px;
    fill: currentColor;
  }
  &::after {
    content: '';
    position: absolute;
    bottom: 9px;
    left: calc(50% - 54px);
    width: 108px;
    height: 4px;
    border-radius: 2px;
    background: currentColor;
    opacity: 0.75;
  }
}

.system-notice {
  position: fixed;
  top: 4px;
  left: 50%;
  translate: -50%;
  max-width: 80%;
  padding: 6px 14px;
  overflow: hidden;
  border-radius: 16px;
  background: #dde3f0;
  color: #171c26;
  font-size: 13px;
  white-space: nowrap;
  text-overflow: ellipsis;
  pointer-events: none;
  animation: hide-notice 0.3s 3s forwards;
}
@keyframes hide-notice {
  to {
    opacity: 0;
    visibility: hidden;
  }
}

.system-prompt {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 50%);
  div {
    display: grid;
    gap: 4px;
    width: 264px;
    padding: 8px 24px 24px;
    border-radius: 28px;
    background: #eceef6;
    color: #171c26;
    font-size: 18px;
    text-align: center;
  }
  button {
    height: 48px;
    border: 0;
    border-radius: 12px;
    background: #d3e0fb;
    color: inherit;
    font: 500 14px Roboto;
  }
}

.workbench {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #26272b;
  color: #e8e8ea;
  iframe {
    width: 412px;
    height: min(892px, 100% - 32px);
    border: 0;
    border-radius: 32px;
  }
  aside {
    width: 300px;
    max-height: 100%;
    overflow: auto;
  }
  h1 {
    font-size: 20px;
  }
  fieldset {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    margin: 0 0 14px;
    padding: 6px 0 0;
    border: 0;
  }
  legend {
    padding: 0;
    color: #a6a6a6;
    font-size: 13px;
  }
  button {
    padding: 8px 12px;
    border: 0;
    border-radius: 16px;
    background: #3a3c42;
    color: inherit;
    font: 13px Roboto;
    cursor: pointer;
  }
}
