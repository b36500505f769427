import { expect } from '@playwright/test';

import { CLOCK_AREA } from './homePoints';
import { test } from './phone';
import { createQrFile } from './qrImages';

test('the main job: a widget and an app survive a restart, the app launches, an image scans', async ({
  phone,
  page,
}) => {
  await phone.openApp('camera=denied');
  await phone.longPress(CLOCK_AREA);
  await phone.tapButtons('Widgets', 'Up next, 2 × 2');
  await phone.answerPrompt('Allow');
  await phone.tapButton('Done');
  await phone.openDrawer();
  await phone.longPress(phone.getButton('Bank'));
  await phone.tapButton('Add to home');

  await phone.restartApp();

  await expect(page.getByText('Market run')).toBeVisible();
  await phone.tapButton('Bank');
  await expect(page.getByRole('status')).toHaveText('Opened Bank');
  await phone.tapButton('Scan');
  await phone.pickFile('From image', await createQrFile('https://example.org/menu'));
  await expect(page.getByRole('heading', { name: 'example.org' })).toBeVisible();
});

test.describe('swiping', () => {
  test.beforeEach(({ phone }) => phone.openApp('scenario=sample'));

  test('a swipe down opens the notification shade', async ({ phone, page }) => {
    await phone.swipeBetween({ x: 200, y: 300 }, { x: 200, y: 600 });

    await expect(page.getByRole('status')).toHaveText('Opened the notification shade');
  });

  test('scrolling a list widget does not open the drawer', async ({ phone, page }) => {
    await phone.swipeBetween({ x: 380, y: 600 }, { x: 40, y: 600 });
    const list = page.getByLabel('Checklist content');

    await phone.swipeBetween(list, { x: 110, y: 120 });

    await expect.poll(() => list.evaluate((element) => element.scrollTop)).toBeGreaterThan(0);
    await expect(page.getByRole('searchbox')).toBeHidden();
  });

  test('a pull on the top of the app grid closes the drawer', async ({ phone }) => {
    await phone.openDrawer();

    await phone.swipeBetween(phone.getButton('Bank'), { x: 150, y: 600 });

    await expect(phone.getButton('Menu')).toBeVisible();
  });

  test('dragging the letter index scrolls the app grid', async ({ phone, page }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await phone.openDrawer();

    await phone.swipeBetween(page.getByLabel('Letter index'), { x: 345, y: 620 });

    await expect(phone.getButton('Weather')).toBeInViewport();
  });

  test('a pull closes a sheet', async ({ phone, page }) => {
    await phone.tapButton('Menu');

    await phone.swipeBetween(phone.getButton('QR Tools'), { x: 110, y: 880 });

    await expect(page.getByRole('dialog')).toBeHidden();
  });
});
