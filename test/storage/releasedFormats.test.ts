import { readFileSync } from 'node:fs';

import {
  PERSONAL_PROFILE,
  SAMPLE_APPS,
  SAMPLE_WORK_APPS,
  WORK_PROFILE,
} from '../../dev/samples/apps';
import expectedData from '../fixtures/user-data-v1.json';
import { createTestPhone, removeWidgetIds, restoreBackupText } from '../support/testPhone';

// Version 1.0.0 wrote these fixtures. Never regenerate them: add new ones for a new format.
describe('data from version 1.0.0 opens whole', () => {
  it('from its database', async () => {
    const phone = await createTestPhone({
      databaseBytes: readFileSync('test/fixtures/database-v1.sqlite'),
    });

    expect(await phone.loadData()).toEqual(expectedData);
  });

  it('from its backup file', async () => {
    const phone = await createTestPhone({
      deviceState: {
        apps: [...SAMPLE_APPS, ...SAMPLE_WORK_APPS],
        profiles: [PERSONAL_PROFILE, WORK_PROFILE],
      },
    });

    await restoreBackupText(phone, readFileSync('test/fixtures/backup-v1.json', 'utf8'));

    expect(await phone.loadData()).toEqual(removeWidgetIds(expectedData));
  });
});
