import { expect, test as baseTest } from '@playwright/test';

const LONG_PRESS_MS = 650;
const MOVE_STEP_COUNT = 12;

export async function getCenter(target) {
  if ('x' in target) {
    return target;
  }
  // A trial click waits until the element has stopped moving.
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drives the preview with real touch events. A target is a locator or a point. */
export async function createPhone(page) {
  const session = await page.context().newCDPSession(page);
  let position = { x: 0, y: 0 };
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  const phone = {
    getButton: (name) => page.getByRole('button', { name, exact: true }),
    getField: (name) => page.getByRole('textbox', { name, exact: true }),
    tapButton: (name) => phone.getButton(name).tap(),
    tapTab: (name) => page.getByRole('tab', { name, exact: true }).tap(),
    answerPrompt: (name) =>
      page.getByRole('alertdialog').getByRole('button', { name, exact: true }).tap(),

    async openApp(query = '') {
      await page.goto(`/?panel=off&${query}`);
      await phone.getButton('Menu').waitFor({ timeout: 60_000 });
    },

    async restartApp() {
      await page.reload();
      await phone.getButton('Menu').waitFor();
    },

    async tapButtons(...names) {
      for (const name of names) {
        await phone.tapButton(name);
      }
    },

    async startTouch(target) {
      position = await getCenter(target);
      await dispatchTouch('touchStart', [position]);
    },

    async moveTouch(end) {
      const start = position;
      for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
        const fraction = step / MOVE_STEP_COUNT;
        position = {
          x: start.x + (end.x - start.x) * fraction,
          y: start.y + (end.y - start.y) * fraction,
        };
        await dispatchTouch('touchMove', [position]);
      }
    },

    async endTouch() {
      // A finger that rests before it lifts starts no fling, which would swallow the next tap.
      await page.waitForTimeout(120);
      await dispatchTouch('touchEnd', []);
    },

    async startLongPress(target) {
      await phone.startTouch(target);
      await page.evaluate(
        (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
        LONG_PRESS_MS,
      );
    },

    async longPress(target) {
      await phone.startLongPress(target);
      await phone.endTouch();
    },

    async swipeBetween(target, end) {
      await phone.startTouch(target);
      await phone.moveTouch(end);
      await phone.endTouch();
    },

    async dragItem(target, destination) {
      const end = await getCenter(destination);
      await phone.startLongPress(target);
      await phone.moveTouch(end);
      await phone.endTouch();
    },

    openDrawer: () => phone.swipeBetween({ x: 200, y: 450 }, { x: 200, y: 150 }),

    async pickFile(buttonName, file) {
      const chooser = page.waitForEvent('filechooser');
      await phone.tapButton(buttonName);
      await (await chooser).setFiles(file);
    },

    async downloadFile(buttonName) {
      const download = page.waitForEvent('download');
      await phone.tapButton(buttonName);
      return (await download).path();
    },
  };
  return phone;
}

/** Provides `phone`, and fails a test that logs a warning, throws or makes a non-local request. */
export const test = baseTest.extend({
  phone: async ({ page, baseURL }, provide) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) {
        problems.push(message.text());
      }
    });
    page.on('request', (request) => {
      if (request.url().startsWith('http') && !request.url().startsWith(baseURL)) {
        problems.push(`Request to ${request.url()}`);
      }
    });
    await provide(await createPhone(page));
    expect(problems).toEqual([]);
  },
});
