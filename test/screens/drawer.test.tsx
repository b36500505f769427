import { fireEvent, screen } from '@testing-library/react-native';

import { getSampleApp, PERSONAL_PROFILE, WORK_PROFILE } from '../../dev/samples/apps';
import { createShortcut } from '../support/factories';
import {
  answerPrompt,
  getButton,
  leaveAndReturn,
  longPressButton,
  pressButtons,
  pressControl,
  queryButton,
  renderApp,
  restartApp,
  runAndSettle,
  startApp,
  typeText,
} from '../support/renderApp';
import { createTestPhone } from '../support/testPhone';

async function openDrawer(options) {
  const phone = await renderApp(options);
  await pressButtons('Search apps');
  return phone;
}

const searchApps = (query) => typeText(/^Search \d+ apps$/, query);

function listAppLabels() {
  const cells = screen
    .getAllByRole('button')
    .filter(({ props }) => props.accessibilityActions?.[0].name === 'longpress');
  return cells.map(({ props }) => props.accessibilityLabel).sort();
}

describe('acceptance check 2: search', () => {
  beforeEach(() => openDrawer());

  it('shows only the apps whose label contains "cal"', async () => {
    await searchApps('cal');

    expect(listAppLabels()).toEqual(['Calculator', 'Calendar']);
  });

  it('shows "No apps match" for "zzzz"', async () => {
    await searchApps('zzzz');

    expect(screen.getByText('No apps match')).toBeOnTheScreen();
  });
});

it('acceptance check 3: "Add to home" fills the first free cell, across a restart', async () => {
  const phone = await openDrawer({ items: [createShortcut('maps')] });
  await longPressButton('Bank');

  await pressButtons('Add to home');
  await restartApp(phone);

  expect(getButton('Bank')).toBeOnTheScreen();
  expect((await phone.loadData()).layout.items).toContainEqual(
    expect.objectContaining({ packageName: 'org.example.bank', col: 1, row: 0 }),
  );
});

describe('the App Drawer', () => {
  it('launches the first match on Enter', async () => {
    const phone = await openDrawer();
    await searchApps('ca');

    await runAndSettle(() => fireEvent(screen.getByRole('searchbox'), 'submitEditing'));

    expect(phone.getLastNotice()).toBe('Opened Calculator');
  });

  it('launches each of two activities of one package', async () => {
    const maps = getSampleApp('Maps');
    const phone = await openDrawer({
      deviceState: { apps: [maps, { ...maps, activityName: 'Navigation', label: 'Navigation' }] },
    });

    await pressButtons('Navigation', 'Search apps', 'Maps');

    expect(phone.device.getState().notices).toEqual(['Opened Navigation', 'Opened Maps']);
  });

  it('reopens with an empty search after a launch', async () => {
    await openDrawer();
    await searchApps('maps');

    await pressButtons('Maps', 'Search apps');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  });

  it('offers no Uninstall for a system app', async () => {
    await openDrawer();

    await longPressButton('Camera');

    expect(getButton('App info')).toBeOnTheScreen();
    expect(queryButton('Uninstall')).toBeNull();
  });

  it.each([
    ['OK', 0],
    ['Cancel', 1],
  ])('after "%s" in the uninstall prompt leaves %i shortcuts', async (option, itemCount) => {
    const phone = await openDrawer({ items: [createShortcut('bank')] });
    await longPressButton('Bank');
    await pressButtons('Uninstall');

    await answerPrompt(phone, option);

    expect((await phone.loadData()).layout.items).toHaveLength(itemCount);
  });

  it('launches an app shortcut from the long-press sheet', async () => {
    const phone = await openDrawer({ deviceState: { isDefaultHome: true } });
    await longPressButton('Camera');

    await pressButtons('Take a selfie');

    expect(phone.getLastNotice()).toBe('Opened Take a selfie');
  });

  it('recovers from a failed first query with "Try again"', async () => {
    const phone = await createTestPhone();
    jest.spyOn(phone.services.apps, 'listApps').mockRejectedValueOnce(new Error('Binder died'));
    await startApp(phone);

    await pressButtons('Search apps', 'Try again');

    expect(getButton('Bank')).toBeOnTheScreen();
  });

  it('has no tabs without a work profile', async () => {
    await openDrawer();

    expect(screen.queryAllByRole('tab')).toEqual([]);
  });
});

describe('a hidden app', () => {
  let phone;

  beforeEach(async () => {
    phone = await openDrawer();
    await longPressButton('Bank');
    await pressButtons('Hide');
  });

  it('is left out of search after a restart', async () => {
    await restartApp(phone);
    await pressButtons('Search apps');

    await searchApps('bank');

    expect(screen.getByText('No apps match')).toBeOnTheScreen();
  });

  it('returns with Undo', async () => {
    await pressButtons('Undo');

    expect(listAppLabels()).toContain('Bank');
  });

  it('can be unhidden in Settings', async () => {
    await restartApp(phone);

    await pressButtons('Menu', 'Settings', 'Hidden apps', 'Unhide Bank');

    expect((await phone.loadData()).hiddenApps).toEqual([]);
  });
});

describe('with a work profile', () => {
  let phone;

  beforeEach(async () => {
    phone = await openDrawer({ hasSampleData: true });
  });

  it('the Work tab lists only work apps', async () => {
    await pressControl('tab', 'Work');

    expect(listAppLabels()).toEqual(['Work Calendar', 'Work Drive', 'Work Mail', 'Work Tasks']);
  });

  it('search covers both profiles', async () => {
    await searchApps('mail');

    expect(listAppLabels()).toEqual(['Mail', 'Work Mail']);
  });

  it('pausing it marks its apps as unavailable', async () => {
    await searchApps('mail');

    await leaveAndReturn(phone, {
      profiles: [PERSONAL_PROFILE, { ...WORK_PROFILE, isPaused: true }],
    });

    expect(listAppLabels()).toEqual(['Mail', 'Work Mail, unavailable']);
  });
});
