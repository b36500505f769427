import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { getCenter, test } from './phone';
import { createMultiCodeFile, createQrFile, decodePng } from './qrImages';

async function createAndSaveCode(phone, type, valuesByLabel) {
  await phone.openApp();
  await phone.tapButtons('Menu', 'QR Tools');
  await phone.tapTab(type);
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await phone.getField(label).fill(value);
  }
  await phone.tapButton('Create');
  return decodePng(await phone.downloadFile('Save'));
}

test.describe('acceptance check 11: Save writes a 1024×1024 PNG', () => {
  test.use({ deviceScaleFactor: 2.625 });

  const cases = [
    ['non-Latin text', 'Text', { Text: 'Привет 世界 🌻' }, 'Привет 世界 🌻'],
    ['2,000 bytes', 'Text', { Text: 'жéñß'.repeat(250) }, 'жéñß'.repeat(250)],
    ['a URL', 'URL', { Link: 'example.org' }, 'https://example.org'],
    [
      'Wi-Fi',
      'Wi-Fi',
      { 'Network name (SSID)': 'A;B', Password: 'pass:word' },
      'WIFI:T:WPA;S:A\\;B;P:pass\\:word;H:false;;',
    ],
    [
      'an email',
      'Email',
      { 'Email address': 'a@example.org', 'Subject (optional)': 'Q&A' },
      'mailto:a@example.org?subject=Q%26A',
    ],
    ['a phone number', 'Phone', { 'Phone number': '+1 (202) 555-0142' }, 'tel:+12025550142'],
    [
      'an SMS',
      'SMS',
      { 'Phone number': '12345', 'Message (optional)': 'JOIN' },
      'SMSTO:12345:JOIN',
    ],
  ];

  for (const [name, type, valuesByLabel, text] of cases) {
    test(`that decodes to the payload of ${name}`, async ({ phone }) => {
      expect(await createAndSaveCode(phone, type, valuesByLabel)).toMatchObject({
        width: 1024,
        height: 1024,
        code: { text, ecLevel: 'M' },
      });
    });
  }

  test('with a quiet zone of 4 modules', async ({ phone }) => {
    const { code } = await createAndSaveCode(phone, 'Text', { Text: 'Hi' });

    const moduleSize = 1024 / (21 + 2 * 4);
    expect(code.position.topLeft.x / moduleSize).toBeCloseTo(4, 1);
  });
});

test('Create scrolls a field’s error into view on a small phone', async ({ phone, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await phone.openApp();
  await phone.tapButtons('Menu', 'QR Tools');
  await phone.tapTab('Wi-Fi');

  await phone.getField('Password').fill('short');

  await expect(page.getByText('A WPA password needs')).toBeInViewport({ ratio: 1 });
});

test.describe('From image', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.openApp('camera=denied');
    await phone.tapButton('Scan');
  });

  test('offers a choice between several codes', async ({ phone }) => {
    await phone.pickFile('From image', await createMultiCodeFile(['First', 'tel:12345']));

    await phone.tapButton('12345');

    await expect(phone.getButton('Dial')).toBeVisible();
  });

  test('keeps the actions on screen for a 7,089-character value', async ({ phone, page }) => {
    await page.setViewportSize({ width: 360, height: 640 });

    await phone.pickFile(
      'From image',
      await createQrFile('1234567'.repeat(1_013).slice(0, 7_089), { errorCorrectionLevel: 'L' }),
    );

    await expect(phone.getButton('Copy')).toBeInViewport({ ratio: 1 });
    await expect(phone.getButton('Share')).toBeInViewport({ ratio: 1 });
  });
});

test.describe('History', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.openApp('scenario=sample');
    await phone.tapButtons('Menu', 'History');
  });

  async function swipeRow(phone, title, distance) {
    const { y } = await getCenter(phone.getButton(title));
    await phone.swipeBetween({ x: 350, y }, { x: 350 - distance, y });
  }

  test('a long swipe deletes a row', async ({ phone }) => {
    await swipeRow(phone, 'Guest Wi-Fi', 300);

    await expect(phone.getButton('Guest Wi-Fi')).toBeHidden();
  });

  test('a short swipe reveals a delete button', async ({ phone }) => {
    await swipeRow(phone, 'Guest Wi-Fi', 100);

    await phone.tapButton('Delete');

    await expect(phone.getButton('Guest Wi-Fi')).toBeHidden();
  });

  test('Undo returns a swiped row to its closed position', async ({ phone }) => {
    await swipeRow(phone, 'Guest Wi-Fi', 300);

    await phone.tapButton('Undo');

    await expect(phone.getButton('Guest Wi-Fi')).toBeInViewport({ ratio: 0.95 });
  });

  test('a vertical swipe over the rows scrolls the list', async ({ phone, page }) => {
    await phone.swipeBetween(phone.getButton('4006381333931'), { x: 206, y: 100 });

    await expect(page.getByRole('searchbox')).not.toBeInViewport();
  });

  test('the CSV export is a file with every record', async ({ phone }) => {
    await phone.tapButton('More options');

    const csv = readFileSync(await phone.downloadFile('Export history as CSV'), 'utf8');

    expect(csv.match(/^\d{4}-.*?Z,/gm)).toHaveLength(13);
  });
});

test('a backup file restores Home on a fresh install', async ({ phone }) => {
  await phone.openApp('scenario=sample');
  await phone.tapButtons('Menu', 'Settings', 'Back up and restore');
  const filePath = await phone.downloadFile('Save a backup');
  await phone.openApp();
  await phone.tapButtons('Menu', 'Settings', 'Back up and restore');

  await phone.pickFile('Restore from a file', filePath);
  await phone.tapButton('Restore');
  await phone.restartApp();

  await expect(phone.getButton('Money')).toBeVisible();
});
