import { screen } from '@testing-library/react-native';

import { HistoryList } from '../../src/screens/history/HistoryList';
import { HISTORY_PAGE_SIZE } from '../../src/screens/history/useHistoryRecords';
import { createRecord, createRecords } from '../support/factories';
import {
  advanceTime,
  getButton,
  pressButtons,
  pressControl,
  queryButton,
  renderApp,
  runAccessibilityAction,
  runAndSettle,
  typeText,
} from '../support/renderApp';

const DATA = {
  records: [
    createRecord(3, { origin: 'created', source: 'form', label: 'Café menu' }),
    createRecord(2),
    createRecord(1),
  ],
  counters: { scannedTotal: 2, createdTotal: 1 },
};

async function openHistory(options) {
  const phone = await renderApp(options);
  await pressButtons('Menu', 'History');
  return phone;
}

const listTotals = () => screen.getAllByRole('summary').map(({ props }) => props['aria-label']);
const getListProps = () => screen.UNSAFE_getByType(HistoryList).props;

async function searchHistory(query) {
  await typeText('Search codes', query);
  await advanceTime(200);
}

describe('acceptance check 1: on a fresh install, History', () => {
  beforeEach(() => openHistory());

  it('shows "No codes yet"', () => {
    expect(screen.getByText('No codes yet')).toBeOnTheScreen();
  });

  it('shows both totals as 0', () => {
    expect(listTotals()).toEqual(['Scanned: 0', 'Created: 0']);
  });
});

describe('acceptance check 9: a confirmed "Clear history"', () => {
  beforeEach(async () => {
    await openHistory(DATA);
    await pressButtons('More options', 'Clear history', 'Clear history');
  });

  it('empties the list', () => {
    expect(screen.getByText('No codes yet')).toBeOnTheScreen();
  });

  it('leaves the totals at 2 and 1', () => {
    expect(listTotals()).toEqual(['Scanned: 2', 'Created: 1']);
  });
});

describe('History', () => {
  it('keeps every record when "Clear history" is cancelled', async () => {
    const phone = await openHistory(DATA);

    await pressButtons('More options', 'Clear history', 'Cancel');

    expect(await phone.loadData()).toMatchObject(DATA);
  });

  it('groups rows under day headings', async () => {
    const times = [
      new Date(2027, 0, 9, 0, 0),
      new Date(2027, 0, 8, 23, 59),
      new Date(2026, 11, 31),
    ];
    await openHistory({
      records: times.map((time, index) => createRecord(index, { createdAt: time.getTime() })),
    });

    expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
      'History',
      'Today',
      'Yesterday',
      '31 December 2026',
    ]);
  });

  it('recovers from a failed query with "Try again"', async () => {
    const phone = await renderApp(DATA);
    jest.spyOn(phone.driver, 'queryAsync').mockRejectedValueOnce(new Error('disk I/O error'));

    await pressButtons('Menu', 'History', 'Try again');

    expect(getButton('Value 1')).toBeOnTheScreen();
  });

  it('filters by tab', async () => {
    await openHistory(DATA);

    await pressControl('tab', 'Created');

    expect(getButton('Café menu')).toBeOnTheScreen();
    expect(queryButton('Value 1')).toBeNull();
  });

  it('explains an empty tab', async () => {
    await openHistory({ records: [createRecord(1)] });

    await pressControl('tab', 'Created');

    expect(screen.getByText('No created codes')).toBeOnTheScreen();
  });

  it('searches labels', async () => {
    await openHistory(DATA);

    await searchHistory('CAFE');

    expect(getButton('Café menu')).toBeOnTheScreen();
    expect(queryButton('Value 1')).toBeNull();
  });

  it('explains a search with no match', async () => {
    await openHistory(DATA);

    await searchHistory('zzzz');

    expect(screen.getByText('No codes match')).toBeOnTheScreen();
  });

  it('deletes a row with the TalkBack action', async () => {
    await openHistory(DATA);

    await runAccessibilityAction('Value 1', 'delete');

    expect(queryButton('Value 1')).toBeNull();
  });

  it('changes no counter when a delete is undone', async () => {
    const phone = await openHistory(DATA);
    await runAccessibilityAction('Value 1', 'delete');

    await pressButtons('Undo');

    expect(await phone.loadData()).toMatchObject(DATA);
  });

  it('opens a scan without counting it', async () => {
    const phone = await openHistory(DATA);

    await pressButtons('Value 1');

    expect(screen.getByText('Scan result')).toBeOnTheScreen();
    expect(await phone.loadData()).toMatchObject(DATA);
  });

  it('shows no password in a row', async () => {
    await openHistory({ hasSampleData: true });

    expect(screen.queryByText(/sunflower|secret123/)).toBeNull();
  });

  it('appends the next page once at the end of the list', async () => {
    const records = createRecords(120);
    await openHistory({ records });
    const { onEndReached } = getListProps();

    await runAndSettle(() => [onEndReached(), onEndReached()]);

    expect(getListProps().records).toEqual(records.slice(-2 * HISTORY_PAGE_SIZE).reverse());
  });

  it('with 100,000 records loads one page, of which it mounts the visible rows', async () => {
    await openHistory({ records: createRecords(100_000) });

    expect(getListProps().records).toHaveLength(HISTORY_PAGE_SIZE);
    expect(screen.getAllByText(/^Value \d+$/).length).toBeLessThan(20);
  });
});
