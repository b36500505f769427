import { screen } from '@testing-library/react-native';

import { SAMPLE_APPS } from '../../dev/samples/apps';
import { ServiceError } from '../../src/services/ServiceError';
import { getButton, pressButtons, renderApp } from '../support/renderApp';
import { createTestPhone, exportBackupText, startStores } from '../support/testPhone';

const createBackupText = async () =>
  exportBackupText(await startStores(await createTestPhone({ hasSampleData: true })));

async function openBackupFile(readFile, options) {
  const phone = await renderApp(options);
  phone.services.documents.openTextDocument.mockImplementation(readFile);
  await pressButtons('Menu', 'Settings', 'Back up and restore', 'Restore from a file');
  return phone;
}

describe('Back up and restore', () => {
  it('says before saving that the file holds Wi-Fi passwords', async () => {
    await renderApp();

    await pressButtons('Menu', 'Settings', 'Back up and restore');

    expect(screen.getByText('A backup holds your Wi-Fi passwords')).toBeOnTheScreen();
  });

  it('shows what a file holds before it asks', async () => {
    await openBackupFile(createBackupText);

    expect(screen.getByText('19 items · 3 pages')).toBeOnTheScreen();
  });

  it('changes nothing when the restore is cancelled', async () => {
    const phone = await openBackupFile(createBackupText);

    await pressButtons('Cancel');

    expect(await phone.loadData()).toMatchObject({ layout: { items: [] }, records: [] });
  });

  it('shows the restored layout without a restart', async () => {
    await openBackupFile(createBackupText);

    await pressButtons('Restore', 'Back', 'Back');

    expect(getButton('Money')).toBeOnTheScreen();
  });

  it('names the apps that are not installed', async () => {
    await openBackupFile(createBackupText, {
      deviceState: { apps: SAMPLE_APPS.filter((app) => app.label !== 'Podcasts') },
    });

    expect(screen.getByText('Left out of Home: Podcasts')).toBeOnTheScreen();
  });

  it.each([
    ['a truncated file', async () => (await createBackupText()).slice(0, 500), /cut short/],
    ['a foreign file', async () => '{"name":"other"}', /isn’t a Quoin backup/],
    ['a newer version', async () => '{"format":"quoin-backup","version":2}', /newer version/],
    [
      'an invalid field',
      async () => (await createBackupText()).replace('"dark"', '"pink"'),
      /“settings.theme” isn’t valid/,
    ],
    [
      'a file over the limit',
      () => Promise.reject(new ServiceError('fileTooLarge', 'Too large')),
      /larger than 50 MB/,
    ],
  ])('names the cause for %s', async (_, readFile, message) => {
    await openBackupFile(readFile);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});
