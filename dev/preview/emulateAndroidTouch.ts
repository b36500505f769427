import { SWIPE_SLOP } from '../../src/constants/dimensions';
import { LONG_PRESS_DELAY_MS } from '../../src/constants/timing';

/** Removes the browser's pointer behaviors that a phone does not have. */
export function emulateAndroidTouch(): void {
  let pointerDown: PointerEvent | null = null;
  addEventListener('pointerdown', (event) => (pointerDown = event), true);

  // A browser also clicks after a drag, and on whatever a long press put under the pointer.
  addEventListener(
    'click',
    (event) => {
      if (pointerDown === null || event.detail === 0) {
        return;
      }
      const distance = Math.hypot(
        event.clientX - pointerDown.clientX,
        event.clientY - pointerDown.clientY,
      );
      const isLongPress = event.timeStamp - pointerDown.timeStamp >= LONG_PRESS_DELAY_MS;
      if (distance > SWIPE_SLOP || (isLongPress && event.target !== pointerDown.target)) {
        event.stopPropagation();
      }
    },
    true,
  );

  addEventListener(
    'contextmenu',
    (event) => pointerDown?.pointerType === 'touch' && event.preventDefault(),
  );

  // preview.css uses this attribute.
  addEventListener(
    'scroll',
    ({ target }) =>
      target instanceof HTMLElement &&
      target.toggleAttribute('data-scrolled', target.scrollTop > 0),
    true,
  );
}
