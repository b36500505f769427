import { screen, within } from '@testing-library/react-native';

import { UNDO_TIMEOUT_MS } from '../../src/constants/timing';
import { createFolder, createLayout, createShortcut } from '../support/factories';
import {
  advanceTime,
  enterEditMode,
  getButton,
  leaveAndReturn,
  longPressButton,
  pressButtons,
  queryButton,
  renderApp,
  restartApp,
  runAccessibilityAction,
  runAndSettle,
  typeText,
} from '../support/renderApp';

const loadItems = async (phone) => (await phone.loadData()).layout.items;

describe('in edit mode', () => {
  const maps = createShortcut('maps', { col: 1, row: 1 });
  let phone;

  beforeEach(async () => {
    phone = await renderApp({ items: [maps] });
    await enterEditMode();
  });

  it('"Move to dock" takes the first free slot', async () => {
    await pressButtons('Maps', 'Move to dock');

    expect(within(screen.getByTestId('dock-slot-0')).getByLabelText('Maps')).toBeOnTheScreen();
  });

  it('"Move to page" shows the item on a new page', async () => {
    await pressButtons('Maps', 'Move to page', 'New page');

    expect(within(screen.getByLabelText('Page 2')).getByLabelText('Maps')).toBeOnTheScreen();
  });

  it('"App info" opens the system screen', async () => {
    await pressButtons('Maps', 'App info');

    expect(phone.getLastNotice()).toBe('Opened App info for Maps');
  });

  it('"Wallpaper" opens the system picker', async () => {
    await pressButtons('Wallpaper');

    expect(phone.getLastNotice()).toBe('Opened the wallpaper picker');
  });

  it('the badge removes an item at once', async () => {
    await pressButtons('Remove Maps');

    expect(await loadItems(phone)).toEqual([]);
  });

  it('Undo returns a removed item to its cell', async () => {
    await pressButtons('Maps', 'Remove', 'Undo');

    expect(await loadItems(phone)).toEqual([maps]);
  });

  it.each([
    ['the timeout', () => advanceTime(UNDO_TIMEOUT_MS)],
    ['a pause', () => leaveAndReturn(phone)],
  ])('Undo disappears after %s', async (_, commitRemoval) => {
    await pressButtons('Remove Maps');

    await commitRemoval();

    expect(queryButton('Undo')).toBeNull();
  });

  it.each([
    ['moveUp', { col: 1, row: 0 }],
    ['moveDown', { col: 1, row: 2 }],
    ['moveLeft', { col: 0, row: 1 }],
    ['moveRight', { col: 2, row: 1 }],
    ['moveToDock', { dockSlot: 0 }],
  ])('the TalkBack action %s moves the item', async (actionName, placement) => {
    await runAccessibilityAction('Maps', actionName);

    expect(await loadItems(phone)).toMatchObject([placement]);
  });
});

it('offers Undo for the second of two removals', async () => {
  const phone = await renderApp({
    items: [createShortcut('maps'), createShortcut('mail', { col: 1 })],
  });
  await enterEditMode();

  await pressButtons('Remove Maps', 'Remove Mail', 'Undo');

  expect(await loadItems(phone)).toMatchObject([{ id: 'mail' }]);
});

it('rule "Empty pages": ending edit mode deletes each one but the first', async () => {
  const phone = await renderApp({
    layout: createLayout([createShortcut('maps', { pageId: 'page-2' })], { pageCount: 4 }),
  });
  await enterEditMode();

  await pressButtons('Done');

  expect((await phone.loadData()).layout.pages).toMatchObject([
    { id: 'page-0', index: 0 },
    { id: 'page-2', index: 1 },
  ]);
});

it('creates a folder without a drag', async () => {
  const phone = await renderApp({
    items: [createShortcut('maps'), createShortcut('mail', { col: 1 })],
  });
  await enterEditMode();

  await pressButtons('Maps', 'Add to folder', 'New folder with Mail');

  expect(await loadItems(phone)).toEqual([createFolder('mail', ['mail', 'maps'], { col: 1 })]);
});

describe('an open folder', () => {
  let phone;

  beforeEach(async () => {
    phone = await renderApp({ items: [createFolder('folder', ['bank', 'wallet'])] });
    await pressButtons('Folder');
  });

  it('launches an app', async () => {
    await pressButtons('Wallet');

    expect(phone.getLastNotice()).toBe('Opened Wallet');
  });

  it('keeps a new name across a restart', async () => {
    await pressButtons('Rename folder');
    await typeText('Rename folder', ' Money ');
    await pressButtons('Save name');
    await restartApp(phone);

    expect(getButton('Money')).toBeOnTheScreen();
  });

  it('saves a name that is being typed when Back closes it', async () => {
    await pressButtons('Rename folder');
    await typeText('Rename folder', 'Money');

    await runAndSettle(() => phone.device.pressBack());

    expect(await loadItems(phone)).toMatchObject([{ label: 'Money' }]);
  });

  it('becomes a shortcut when one of its two apps is taken out', async () => {
    await longPressButton('Wallet');

    await pressButtons('Take out of folder');

    expect(await loadItems(phone)).toMatchObject([
      { kind: 'shortcut', packageName: 'org.example.bank', col: 0 },
      { kind: 'shortcut', packageName: 'org.example.wallet', col: 1 },
    ]);
  });
});
