import { screen } from '@testing-library/react-native';

import { getButton, pressButtons, renderApp, startApp } from '../support/renderApp';
import { createTestDatabase, createTestPhone } from '../support/testPhone';

async function createNewerDatabase() {
  const { database } = await createTestDatabase();
  database.run('CREATE TABLE future (value); PRAGMA user_version = 99');
  return database.export();
}

async function createCorruptDatabase() {
  const { database } = await createTestPhone({ hasSampleData: true });
  return database.export().fill(0xff, 4_096);
}

// React logs each error that a boundary catches.
beforeAll(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));

describe.each([
  ['a newer database', createNewerDatabase, 'Quoin needs an update'],
  ['a corrupt database', createCorruptDatabase, 'Quoin can’t read its data'],
])('with %s', (_, createBytes, title) => {
  let databaseBytes;
  let phone;

  beforeEach(async () => {
    databaseBytes = await createBytes();
    phone = await renderApp({ databaseBytes: databaseBytes.slice() });
  });

  it('the cause is shown', () => {
    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it('the file is unchanged after a retry', async () => {
    await pressButtons('Try again');

    expect(Buffer.from(phone.database.export()).equals(databaseBytes)).toBe(true);
  });

  it('apps still open', async () => {
    await pressButtons('Bank');

    expect(phone.getLastNotice()).toBe('Opened Bank');
  });

  it('the Home selector still opens', async () => {
    await pressButtons('Change Home app');

    expect(phone.device.getState().prompt.title).toBe('Choose a Home app');
  });
});

it('returns to Home on "Try again" after a render error', async () => {
  const phone = await createTestPhone({ hasSampleData: true });
  const renderWidget = jest.spyOn(phone.services.widgets, 'WidgetView').mockImplementation(() => {
    throw new Error('Render failed');
  });
  await startApp(phone);
  renderWidget.mockRestore();

  await pressButtons('Try again');

  expect(getButton('Money')).toBeOnTheScreen();
});
