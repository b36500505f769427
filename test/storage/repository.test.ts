import fc from 'fast-check';

import { createDatabase } from '../../src/storage/database';
import { migrateDatabase } from '../../src/storage/migrations';
import { openRepository } from '../../src/storage/repository';
import { createRecord, createRecords } from '../support/factories';
import { applyOperation, layoutOperations } from '../support/layoutOperations';
import { createTestDatabase } from '../support/testPhone';

const FIRST_PAGE = { origin: null, searchQuery: '', cursor: null, limit: 50 };
let database;
let driver;

beforeEach(async () => {
  ({ database, driver } = await createTestDatabase());
});

describe('the repository', () => {
  it('rule "Starting state": has one empty page and nothing else', async () => {
    expect(await openRepository(driver).loadUserData()).toMatchObject({
      layout: { pages: [{ index: 0, columns: 4, rows: 5 }], items: [] },
      records: [],
      counters: { scannedTotal: 0, createdTotal: 0 },
    });
  });

  it('loads the layout that any series of incremental saves produced', () => {
    const repository = openRepository(driver);
    const emptyLayout = repository.loadLayout();

    fc.assert(
      fc.property(layoutOperations, (operations) => {
        repository.saveLayout(emptyLayout, repository.loadLayout());
        const { pages, items } = operations.reduce((storedLayout, operation) => {
          const { layout } = applyOperation(storedLayout, operation);
          repository.saveLayout(layout, storedLayout);
          return layout;
        }, emptyLayout);

        expect(repository.loadLayout()).toEqual({
          pages,
          items: items.toSorted((first, second) => (first.id < second.id ? -1 : 1)),
        });
      }),
      { numRuns: 50 },
    );
  });

  it('pages through records that share a timestamp without gaps', async () => {
    const repository = openRepository(driver);
    const records = createRecords(80).map((record) => ({ ...record, createdAt: 1 }));
    repository.saveRecords(records);

    const firstPage = await repository.queryRecordPage(FIRST_PAGE);
    const secondPage = await repository.queryRecordPage({
      ...FIRST_PAGE,
      cursor: firstPage.at(-1),
    });

    expect([...firstPage, ...secondPage]).toEqual(records.reverse());
  });

  it.each([
    ['елка', 'ЁЛКА'],
    ['ΟΔΟΣ', 'οδός'],
    ['0%', '100% sun'],
    ['_', 'snake_case'],
    ["'; --", "it'; --"],
    ['grüne tür', 'mailto:?subject=Gr%C3%BCne T%C3%BCr'],
  ])('finds %j only in %j', async (searchQuery, rawValue) => {
    const repository = openRepository(driver);
    repository.saveRecords([createRecord(0), createRecord(1, { rawValue })]);

    expect(await repository.queryRecordPage({ ...FIRST_PAGE, searchQuery })).toMatchObject([
      { rawValue },
    ]);
  });

  it('stores control characters exactly', async () => {
    const repository = openRepository(driver);
    const record = createRecord(0, { rawValue: ' a\0b\x1dc\r\n' });

    repository.saveRecords([record]);

    expect(await repository.queryAllRecords()).toEqual([record]);
  });

  it('leaves no trace of a deleted password in the file', () => {
    const repository = openRepository(driver);
    repository.saveRecords([createRecord(0, { rawValue: 'WIFI:S:Home;P:hunter22;;' })]);

    repository.deleteAllRecords();

    expect(Buffer.from(database.export()).includes('hunter22')).toBe(false);
  });
});

describe('migrateDatabase', () => {
  const FIRST_MIGRATION = ['CREATE TABLE notes (text)', "INSERT INTO notes VALUES ('kept')"];

  beforeEach(() => migrateDatabase(createDatabase(driver), [FIRST_MIGRATION]));

  it('applies only the pending migrations', () => {
    migrateDatabase(createDatabase(driver), [
      FIRST_MIGRATION,
      ['ALTER TABLE notes ADD rank DEFAULT 1'],
    ]);

    expect(driver.executeSync('SELECT * FROM notes, pragma_user_version')).toEqual([
      { text: 'kept', rank: 1, user_version: 2 },
    ]);
  });

  it('rolls back a migration that fails', () => {
    expect(() =>
      migrateDatabase(createDatabase(driver), [FIRST_MIGRATION, ['DELETE FROM notes', 'INVALID']]),
    ).toThrow('syntax error');

    expect(driver.executeSync('SELECT * FROM notes, pragma_user_version')).toEqual([
      { text: 'kept', user_version: 1 },
    ]);
  });
});
