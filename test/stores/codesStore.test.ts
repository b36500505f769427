import { createTestPhone, startStores } from '../support/testPhone';

const CODE = { format: 'QR_CODE', rawValue: 'Hello', displayValue: null };

describe.each([
  ['saveScan', (store) => store.saveScan(CODE, 'camera')],
  ['createCode', (store) => store.createCode('Hello', '')],
])('%s', (_, saveCode) => {
  let phone;

  beforeEach(async () => {
    phone = await startStores(await createTestPhone());
  });

  it('writes the record and its counter in one transaction', () => {
    const prepare = jest.spyOn(phone.database, 'prepare');

    saveCode(phone.codesStore.getState());

    expect(prepare.mock.calls.map(([sql]) => sql.split(' ')[0])).toEqual([
      'BEGIN',
      'INSERT',
      'UPDATE',
      'COMMIT',
    ]);
  });

  it('changes neither after a failure between the record and its counter', async () => {
    const counters = { scannedTotal: 0, createdTotal: 0 };
    phone.failStatements(/^UPDATE counters/);

    saveCode(phone.codesStore.getState());

    expect(await phone.loadData()).toMatchObject({ records: [], counters });
    expect(phone.codesStore.getState().counters).toEqual(counters);
  });
});
