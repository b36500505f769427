import fc from 'fast-check';

import {
  createSampleApp,
  PERSONAL_PROFILE,
  SAMPLE_WORK_APPS,
  WORK_PROFILE,
} from '../../dev/samples/apps';
import { createRange } from '../../src/utils/collections';
import { createLayout, createRecord, createShortcut } from '../support/factories';
import { applyOperation, layoutOperations } from '../support/layoutOperations';
import {
  createTestPhone,
  exportBackupText,
  removeWidgetIds,
  restoreBackupText,
} from '../support/testPhone';

describe('a restore', () => {
  it('on a fresh install gives the data that was backed up, apart from widget ids', async () => {
    const deviceState = { apps: createRange(12).map((index) => createSampleApp(`App${index}`)) };
    const text = fc.string({ unit: 'grapheme' });
    const userData = fc.record({
      layout: layoutOperations.map((operations) =>
        operations.reduce(
          (layout, operation) => applyOperation(layout, operation).layout,
          createLayout(),
        ),
      ),
      settings: fc.record({
        dockEnabled: fc.boolean(),
        saveScans: fc.boolean(),
        theme: fc.constantFrom('dark', 'light', 'system'),
      }),
      records: fc
        .array(fc.record({ rawValue: text, label: fc.option(text) }))
        .map((values) => values.map((value, index) => createRecord(index, value))),
      counters: fc.record({ scannedTotal: fc.nat(), createdTotal: fc.nat() }),
      hiddenApps: fc.subarray(deviceState.apps),
    });

    await fc.assert(
      fc.asyncProperty(userData, async (data) => {
        const [{ columns: gridColumns, rows: gridRows }] = data.layout.pages;
        const oldPhone = await createTestPhone({
          ...data,
          settings: { ...data.settings, gridColumns, gridRows },
          deviceState,
        });
        const newPhone = await createTestPhone({ deviceState });

        await restoreBackupText(newPhone, await exportBackupText(oldPhone));

        expect(await newPhone.loadData()).toEqual(removeWidgetIds(await oldPhone.loadData()));
      }),
      { numRuns: 100 },
    );
  });

  describe('of a work app', () => {
    async function restoreWorkShortcut(deviceState) {
      const items = [
        createShortcut('calendar', { profileSerialNumber: WORK_PROFILE.serialNumber }),
      ];
      const oldPhone = await createTestPhone({
        items,
        deviceState: { profiles: [PERSONAL_PROFILE, WORK_PROFILE] },
      });
      const newPhone = await createTestPhone({ deviceState });
      await restoreBackupText(newPhone, await exportBackupText(oldPhone));
      return (await newPhone.loadData()).layout;
    }

    it('uses the new phone’s profile serial number', async () => {
      const layout = await restoreWorkShortcut({
        apps: [{ ...SAMPLE_WORK_APPS[0], profileSerialNumber: 14 }],
        profiles: [PERSONAL_PROFILE, { ...WORK_PROFILE, serialNumber: 14 }],
      });

      expect(layout.items).toMatchObject([{ profileSerialNumber: 14 }]);
    });

    it('leaves it out on a phone without a work profile', async () => {
      expect(await restoreWorkShortcut({})).toEqual(createLayout([]));
    });
  });

  it('changes nothing when its last write fails', async () => {
    const text = await exportBackupText(await createTestPhone({ records: [createRecord(0)] }));
    const phone = await createTestPhone({ hasSampleData: true });
    const data = await phone.loadData();
    phone.failStatements(/INTO code_records/);

    const result = await restoreBackupText(phone, text);

    expect([result.error, await phone.loadData()]).toEqual(['storageFailed', data]);
  });
});
