import { test } from '../../test/e2e/phone';
import { FAULT_SCENES } from './faultScenes';
import { HOME_SCENES } from './homeScenes';
import { TOOL_SCENES } from './toolScenes';

const SETTLE_MS = 900;

const VARIANTS = [
  { width: 412, height: 892, theme: 'dark' },
  { width: 412, height: 892, theme: 'light' },
  { width: 360, height: 640, theme: 'dark' },
  { width: 360, height: 640, theme: 'light' },
];

for (const { width, height, theme } of VARIANTS) {
  const variantName = `${width}x${height}-${theme}`;

  test.describe(variantName, () => {
    test.use({ viewport: { width, height } });

    for (const [name, [query, runSteps]] of Object.entries({
      ...HOME_SCENES,
      ...TOOL_SCENES,
      ...FAULT_SCENES,
    })) {
      test(name, async ({ phone, page }) => {
        await phone.openApp(query);
        if (theme === 'light') {
          await phone.tapButtons('Menu', 'Settings', 'Theme');
          await page.getByRole('radio', { name: 'Light' }).tap();
          await phone.tapButton('Back');
        }
        await runSteps?.(phone, page);
        await page.waitForTimeout(SETTLE_MS);
        await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
      });
    }
  });
}
