import { screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { version } from '../../package.json';
import { LIGHT_COLORS } from '../../src/constants/colors';
import {
  answerPrompt,
  getButton,
  pressButtons,
  pressControl,
  renderApp,
  restartApp,
  runAndSettle,
} from '../support/renderApp';

let phone;

beforeEach(async () => {
  phone = await renderApp({ hasSampleData: true });
  await pressButtons('Menu', 'Settings');
});

describe('acceptance check 12: after "Change" selects another Home app', () => {
  beforeEach(async () => {
    await pressButtons('Change');
    await answerPrompt(phone, 'System Launcher');
  });

  it('Settings shows the new status', () => {
    expect(screen.getByText('Another app is your Home')).toBeOnTheScreen();
  });

  it('the Home button goes to that app', async () => {
    await runAndSettle(() => phone.device.pressHome());

    expect(phone.getLastNotice()).toBe('Opened System Launcher');
  });
});

describe('Settings', () => {
  it('rule "Default Home": leaving the selector changes nothing', async () => {
    await pressButtons('Change');

    await answerPrompt(phone, null);

    expect(screen.getByText('Quoin is your Home app')).toBeOnTheScreen();
  });

  it.each(['Dock', 'Clock', 'App labels', 'Vibrate on scan', 'Save scans to history'])(
    'keeps "%s" off across a restart',
    async (name) => {
      await pressControl('switch', name);

      await restartApp(phone);
      await pressButtons('Menu', 'Settings');

      expect(screen.getByRole('switch', { checked: false })).toHaveAccessibleName(name);
    },
  );

  it.each([
    ['Dock', () => screen.queryByTestId('dock-slot-0')],
    ['Clock', () => screen.queryByText(/9 January/)],
    ['App labels', () => screen.queryByText('Maps')],
  ])('applies "%s" to Home at once', async (name, queryElement) => {
    await pressControl('switch', name);

    await pressButtons('Back');

    expect(queryElement()).toBeNull();
  });

  it('shows the dock’s items again when it is turned back on', async () => {
    await pressControl('switch', 'Dock');
    await pressControl('switch', 'Dock');

    await pressButtons('Back');

    expect(getButton('Phone')).toBeOnTheScreen();
  });

  it('stores a new grid size in both the settings and the pages', async () => {
    await pressControl('tab', '5 × 6');

    expect(await phone.loadData()).toMatchObject({
      settings: { gridColumns: 5, gridRows: 6 },
      layout: { pages: Array(3).fill({ columns: 5, rows: 6 }) },
    });
  });

  it('applies the light theme at once', async () => {
    await pressButtons('Theme');

    await pressControl('radio', 'Light');

    expect(screen.getByText('Settings')).toHaveStyle({ color: LIGHT_COLORS.text });
  });

  it('follows the phone’s light mode with the System theme', async () => {
    useColorScheme.mockReturnValue('light');
    await pressButtons('Theme');

    await pressControl('radio', 'System');

    expect(screen.getByText('Settings')).toHaveStyle({ color: LIGHT_COLORS.text });
  });

  it('"Reset layout" leaves one empty page', async () => {
    await pressButtons('Reset layout', 'Reset layout');

    expect((await phone.loadData()).layout).toMatchObject({ pages: [{ index: 0 }], items: [] });
  });

  it('"Reset layout" releases every widget id', async () => {
    await pressButtons('Reset layout', 'Reset layout');

    expect(await phone.services.widgets.listWidgetIds()).toEqual([]);
  });

  it('rule "Counters": "Reset totals" zeroes only the totals', async () => {
    const data = await phone.loadData();

    await pressButtons('Reset totals', 'Reset totals');

    expect(await phone.loadData()).toEqual({
      ...data,
      counters: { scannedTotal: 0, createdTotal: 0 },
    });
  });

  it.each(['Reset layout', 'Reset totals'])(
    'changes nothing when "%s" is cancelled',
    async (name) => {
      const data = await phone.loadData();

      await pressButtons(name, 'Cancel');

      expect(await phone.loadData()).toEqual(data);
    },
  );
});

describe('About', () => {
  it('shows the version', async () => {
    await pressButtons('About');

    expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  });

  it('gives the reason for a permission', async () => {
    await pressButtons('About', 'Permissions');

    expect(screen.getByText('To read codes, only while you scan')).toBeOnTheScreen();
  });

  it('shows the text of a license', async () => {
    await pressButtons('About', 'Open-source licenses', '@babel/runtime');

    expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
  });
});
