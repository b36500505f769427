import { expect } from '@playwright/test';

import { CLOCK_AREA, getCellCenter } from './homePoints';
import { test } from './phone';

test.describe('React commits while the finger moves', () => {
  const countCommits = (page) => page.evaluate(() => window.phone.commitCount);
  // Swipes start on an empty cell: unlike Android's, react-native-web's Pressable renders when pressed.
  const gestures = {
    drag: [
      'startLongPress',
      getCellCenter(2, 1),
      [getCellCenter(3, 1), { x: 200, y: 820 }, CLOCK_AREA],
    ],
    'page swipe': ['startTouch', getCellCenter(3, 4), [getCellCenter(0, 4), getCellCenter(1, 4)]],
    'drawer swipe': [
      'startTouch',
      getCellCenter(2, 4),
      [
        { x: 254, y: 200 },
        { x: 254, y: 300 },
      ],
    ],
  };

  for (const [name, [startMethod, start, path]] of Object.entries(gestures)) {
    test(`a ${name} causes none`, async ({ phone, page }) => {
      // At the start of a minute, so that the clock does not tick during the test.
      await page.clock.setSystemTime('2027-01-09T09:41:00');
      await phone.openApp('scenario=sample');
      await waitForIdle(page);
      await phone[startMethod](start);
      if (name === 'drag') {
        await waitForIdle(page);
      }
      const initialCount = await countCommits(page);

      for (const point of path) {
        await phone.moveTouch(point);
      }

      expect(await countCommits(page)).toBe(initialCount);
      // The release commits, which shows that the gesture was active and the Profiler counts.
      await phone.endTouch();
      await expect.poll(() => countCommits(page)).toBeGreaterThan(initialCount);
    });
  }

  async function waitForIdle(page) {
    await expect(async () => {
      const commitCount = await countCommits(page);
      await page.waitForTimeout(700);
      expect(await countCommits(page)).toBe(commitCount);
    }).toPass();
  }
});
