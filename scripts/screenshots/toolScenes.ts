import { SAMPLE_CODES } from '../../dev/samples/codes';
import { createMultiCodeFile } from '../../test/e2e/qrImages';

const SAMPLE = 'scenario=sample';
const CAMERA = 'camera=granted';

const tapButtons =
  (...names) =>
  (phone) =>
    phone.tapButtons(...names);

const scanValue = (rawValue) => async (phone, page) => {
  await phone.tapButton('Scan');
  await phone.getButton('Torch').waitFor();
  const detection = { format: 'QR_CODE', rawValue, displayValue: null, centerX: 0.5, centerY: 0.5 };
  await page.evaluate((frame) => window.phone.device.events.cameraFrame.emit(frame), [detection]);
};

const fillForm = (type, valuesByLabel) => async (phone) => {
  await phone.tapButtons('Menu', 'QR Tools');
  await phone.tapTab(type);
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await phone.getField(label).fill(value);
  }
};

/** Each scene is its query string, then the steps that lead to it. */
export const TOOL_SCENES = {
  scan: [CAMERA, tapButtons('Scan')],
  'scan-asking': ['', tapButtons('Scan')],
  'scan-denied': ['camera=denied', tapButtons('Scan')],
  'scan-no-camera': ['camera=none', tapButtons('Scan')],
  'scan-error': ['camera=error', tapButtons('Scan')],
  'scan-no-code': [
    CAMERA,
    async (phone) => {
      await phone.tapButtons('Scan', 'Torch');
      await phone.pickFile('From image', await createMultiCodeFile([]));
    },
  ],
  'scan-chooser': [
    CAMERA,
    async (phone) => {
      await phone.tapButton('Scan');
      await phone.pickFile(
        'From image',
        await createMultiCodeFile(['https://example.org/menu', 'tel:+12025550142']),
      );
    },
  ],
  ...Object.fromEntries(
    SAMPLE_CODES.map(({ name }) => [
      `result-${name.toLowerCase().replace(' ', '-')}`,
      [CAMERA, tapButtons('Scan', `Sample ${name}`)],
    ]),
  ),
  'result-binary': [CAMERA, scanValue(null)],
  'result-longest': [CAMERA, scanValue('7'.repeat(7_089))],
  'result-non-latin-host': [CAMERA, scanValue('http://пример.example/вход')],
  'create-text': ['', fillForm('Text', {})],
  'create-url': ['', fillForm('URL', { Link: 'example.org' })],
  'create-wifi-invalid': [
    '',
    fillForm('Wi-Fi', { 'Network name (SSID)': 'Guest', Password: 'short' }),
  ],
  'create-email': ['', fillForm('Email', { 'Email address': 'hello@example.org' })],
  'create-phone': ['', fillForm('Phone', { 'Phone number': '+1 202 555 0142' })],
  'create-sms-too-long': [
    '',
    fillForm('SMS', { 'Phone number': '12345', 'Message (optional)': 'Привет! '.repeat(160) }),
  ],
  detail: [SAMPLE, tapButtons('Menu', 'History', 'Guest Wi-Fi')],
  'detail-pinned': [SAMPLE, tapButtons('Guest Wi-Fi', 'Edit label')],
  history: [SAMPLE, tapButtons('Menu', 'History')],
  'history-swiped': [
    `${SAMPLE}&ad=loaded`,
    async (phone) => {
      await phone.tapButtons('Menu', 'History');
      const { x, y } = await phone.getButton('example.org/menu').boundingBox();
      await phone.swipeBetween({ x: x + 250, y: y + 30 }, { x: x + 150, y: y + 30 });
    },
  ],
  'history-empty': ['', tapButtons('Menu', 'History')],
  'history-empty-tab': [
    CAMERA,
    async (phone) => {
      await phone.tapButtons('Scan', 'Sample Link', 'Pin to Home', 'Back', 'History');
      await phone.tapTab('Created');
    },
  ],
  'history-no-match': [
    SAMPLE,
    async (phone, page) => {
      await phone.tapButtons('Menu', 'History');
      await page.getByRole('searchbox').fill('zzzz');
    },
  ],
  'history-menu': [SAMPLE, tapButtons('Menu', 'History', 'More options')],
  'history-clear': [SAMPLE, tapButtons('Menu', 'History', 'More options', 'Clear history')],
  usage: ['usage=granted', tapButtons('Menu', 'Usage')],
  'usage-week': [
    'usage=granted&ad=loaded',
    async (phone) => {
      await phone.tapButtons('Menu', 'Usage');
      await phone.tapTab('Last 7 days');
    },
  ],
  'usage-app': ['usage=granted&clock=12', tapButtons('Menu', 'Usage', /^Browser.*Last used/)],
  ...Object.fromEntries(
    ['denied', 'empty', 'error', 'slow'].map((mode) => [
      `usage-${mode}`,
      [`usage=${mode}`, tapButtons('Menu', 'Usage')],
    ]),
  ),
  settings: [SAMPLE, tapButtons('Menu', 'Settings')],
  'settings-theme': [SAMPLE, tapButtons('Menu', 'Settings', 'Theme')],
  'settings-reset': [SAMPLE, tapButtons('Menu', 'Settings', 'Reset layout')],
  'settings-no-hidden-apps': [SAMPLE, tapButtons('Menu', 'Settings', 'Hidden apps')],
  backup: [SAMPLE, tapButtons('Menu', 'Settings', 'Back up and restore')],
  'backup-invalid': [
    SAMPLE,
    async (phone) => {
      await phone.tapButtons('Menu', 'Settings', 'Back up and restore');
      await phone.pickFile('Restore from a file', 'package.json');
    },
  ],
  'backup-restore': [
    SAMPLE,
    async (phone, page) => {
      await phone.tapButtons('Menu', 'Settings', 'Back up and restore');
      const filePath = await phone.downloadFile('Save a backup');
      await page.evaluate(() => {
        const { device } = window.phone;
        device.changePackages({
          apps: device.getState().apps.filter((app) => app.label !== 'Podcasts'),
        });
      });
      await phone.pickFile('Restore from a file', filePath);
    },
  ],
  about: [SAMPLE, tapButtons('Menu', 'Settings', 'About')],
  'about-permissions': [SAMPLE, tapButtons('Menu', 'Settings', 'About', 'Permissions')],
  'about-licenses': [SAMPLE, tapButtons('Menu', 'Settings', 'About', 'Open-source licenses')],
  'about-license': [
    SAMPLE,
    tapButtons('Menu', 'Settings', 'About', 'Open-source licenses', '@babel/runtime'),
  ],
};
