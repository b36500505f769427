import { fireEvent, screen, within } from '@testing-library/react-native';

import { SAMPLE_PIN_REQUEST } from '../../dev/samples/apps';
import * as iconCellModule from '../../src/components/IconCell';
import { createFullLayout, createManyApps, createShortcut } from '../support/factories';
import {
  advanceTime,
  answerPrompt,
  enterEditMode,
  getButton,
  leaveAndReturn,
  mountApp,
  pressButtons,
  queryButton,
  renderApp,
  restartApp,
  runAndSettle,
} from '../support/renderApp';

const showNextPage = () =>
  runAndSettle(() =>
    fireEvent(screen.getByLabelText(/^Page \d+ of/), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    }),
  );
const listPages = () => screen.getAllByLabelText(/^Page \d+$/, { includeHiddenElements: true });

describe('acceptance check 1: on a fresh install, Home', () => {
  beforeEach(() => renderApp());

  it('has one empty page', () => {
    expect(listPages().map((page) => within(page).queryAllByRole('button'))).toEqual([[]]);
  });

  it('has an empty dock of five slots', () => {
    const slots = screen.getAllByTestId(/^dock-slot-/);

    expect(slots.map((slot) => within(slot).queryByRole('button'))).toEqual(Array(5).fill(null));
  });

  it('shows the "Set as Home" banner', () => {
    expect(getButton('Set as Home')).toBeOnTheScreen();
  });
});

describe('the first render', () => {
  it('shows stored items before any promise resolves', async () => {
    const phone = await renderApp({ hasSampleData: true });
    screen.unmount();

    mountApp(phone);

    expect(getButton('Maps')).toBeOnTheScreen();
    await advanceTime(20);
  });

  it('reads no history row', async () => {
    const phone = await renderApp({ hasSampleData: true });
    const prepare = jest.spyOn(phone.database, 'prepare');

    await restartApp(phone);

    expect(prepare.mock.calls.filter(([sql]) => sql.includes('code_records'))).toEqual([]);
  });
});

describe('Home', () => {
  it('launches the app of a shortcut', async () => {
    const phone = await renderApp({ items: [createShortcut('maps')] });

    await pressButtons('Maps');

    expect(phone.getLastNotice()).toBe('Opened Maps');
  });

  it('mounts at most three pages', async () => {
    const apps = createManyApps(500);
    await renderApp({ layout: createFullLayout(10), deviceState: { apps } });

    await showNextPage();
    await showNextPage();

    expect(listPages()).toHaveLength(3);
  });

  it('renders no cell on a resume with no change', async () => {
    const renderCell = jest.spyOn(iconCellModule, 'IconCell');
    const phone = await renderApp({
      hasSampleData: true,
      deviceState: { apps: createManyApps(500) },
    });
    await advanceTime(1_000);
    expect(renderCell).toHaveBeenCalled();
    renderCell.mockClear();

    await leaveAndReturn(phone);

    expect(renderCell).not.toHaveBeenCalled();
  });

  it('marks the shortcut of an unlisted app as unavailable', async () => {
    const phone = await renderApp({ items: [createShortcut('maps')] });

    await leaveAndReturn(phone, { unlistedPackageNames: ['org.example.maps'] });

    expect(getButton('Maps, unavailable')).toBeOnTheScreen();
  });

  it('launches a shortcut that another app pinned', async () => {
    const phone = await renderApp({
      deviceState: { isDefaultHome: true, pinRequests: [SAMPLE_PIN_REQUEST] },
    });

    await pressButtons('Recipes');

    expect(phone.getLastNotice()).toBe('Opened Recipes');
  });
});

describe('the clock', () => {
  it('advances each minute', async () => {
    await renderApp();

    await advanceTime(60_000);

    expect(screen.getByLabelText(/9 January, 09:42$/)).toBeOnTheScreen();
  });

  it('follows a change to the 12-hour format', async () => {
    const phone = await renderApp();

    await leaveAndReturn(phone, { is24HourFormat: false });

    expect(screen.getByText('AM')).toBeOnTheScreen();
  });
});

describe('the banner', () => {
  it('stays dismissed after a restart', async () => {
    const phone = await renderApp();

    await pressButtons('Dismiss');
    await restartApp(phone);

    expect(queryButton('Set as Home')).toBeNull();
  });

  it('disappears once the user picks Quoin in the selector', async () => {
    const phone = await renderApp();

    await pressButtons('Set as Home');
    await answerPrompt(phone, 'Quoin');

    expect(queryButton('Set as Home')).toBeNull();
  });
});

describe('Back', () => {
  it.each([true, false])(
    'at the root is consumed: %s, when isDefaultHome is the same',
    async (isDefaultHome) => {
      const phone = await renderApp({ deviceState: { isDefaultHome } });

      expect(phone.device.pressBack()).toBe(isDefaultHome);
    },
  );

  it('closes a route before edit mode', async () => {
    const phone = await renderApp();
    await enterEditMode();
    await pressButtons('Widgets');

    await runAndSettle(() => phone.device.pressBack());

    expect(getButton('Done')).toBeOnTheScreen();
  });

  it('closes the drawer', async () => {
    const phone = await renderApp();
    await pressButtons('Search apps');

    await runAndSettle(() => phone.device.pressBack());

    expect(screen.queryByRole('searchbox')).toBeNull();
  });
});

describe('the Home button', () => {
  let phone;
  const pressHome = () => runAndSettle(() => phone.device.pressHome());

  beforeEach(async () => {
    phone = await renderApp({ hasSampleData: true });
    await showNextPage();
  });

  it('closes every open screen without changing the page', async () => {
    await pressButtons('Menu', 'Settings', 'About');

    await pressHome();

    expect(screen.getByLabelText('Page 2 of 3')).toBeOnTheScreen();
  });

  it('returns to the first page when nothing is open', async () => {
    await pressHome();

    expect(screen.getByLabelText('Page 1 of 3')).toBeOnTheScreen();
  });

  it('keeps the page on a return from another app', async () => {
    await runAndSettle(() => phone.device.pauseApp());

    await pressHome();

    expect(screen.getByLabelText('Page 2 of 3')).toBeOnTheScreen();
  });
});
