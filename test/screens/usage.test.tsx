import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/constants/timing';
import {
  answerPrompt,
  getButton,
  leaveAndReturn,
  pressButtons,
  pressControl,
  renderApp,
} from '../support/renderApp';

const BROWSER_ROW = 'Browser';

async function openUsage(deviceState) {
  const phone = await renderApp({ deviceState: { usageAccess: 'granted', ...deviceState } });
  await pressButtons('Menu', 'Usage');
  return phone;
}

describe('acceptance check 10: without Usage Access', () => {
  it('Usage explains its purpose', async () => {
    await openUsage({ usageAccess: 'denied' });

    expect(screen.getByText(/With Usage Access/)).toBeOnTheScreen();
  });

  it('granting it shows the apps with their times', async () => {
    const phone = await openUsage({ usageAccess: 'denied' });

    await pressButtons('Grant access');
    await answerPrompt(phone, 'Allow');

    expect(getButton(BROWSER_ROW)).toHaveTextContent(/^Browser(\d+h )?\d+mLast used 4 min ago$/);
  });
});

describe('Usage', () => {
  it('rule "Usage Access": returns to the explanation when access is revoked', async () => {
    const phone = await openUsage();

    await leaveAndReturn(phone, { usageAccess: 'denied' });

    expect(getButton('Grant access')).toBeOnTheScreen();
  });

  it('charts 7 days by weekday', async () => {
    await openUsage();

    await pressControl('tab', 'Last 7 days');

    expect(screen.getByRole('img', { name: /^Sun .*, Sat [^,]+$/ })).toBeOnTheScreen();
  });

  it('leaves Quoin out of the total', async () => {
    const phone = await renderApp({ deviceState: { usageAccess: 'granted' } });
    const createStart = (packageName, minutesAgo) => ({
      type: 'activityResumed',
      packageName,
      className: 'Main',
      timestamp: Date.now() - minutesAgo * MINUTE_MS,
    });
    jest
      .spyOn(phone.services.usage, 'queryEvents')
      .mockResolvedValue([createStart('org.example.maps', 30), createStart('app.quoin', 20)]);

    await pressButtons('Menu', 'Usage');

    expect(screen.getAllByText(/^\d+m$/).map(({ props }) => props.children)).toEqual([
      '10m',
      '10m',
    ]);
  });

  it.each([
    ['Open', 'Opened Browser'],
    ['App info', 'Opened App info for Browser'],
  ])('offers "%s" for a row', async (action, notice) => {
    const phone = await openUsage();

    await pressButtons(BROWSER_ROW, action);

    expect(phone.getLastNotice()).toBe(notice);
  });

  it.each([
    ['empty', 'No usage yet'],
    ['error', 'Usage didn’t load'],
  ])('has an %s state', async (usageMode, title) => {
    await openUsage({ usageMode });

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it('shows a skeleton while it loads', async () => {
    await openUsage({ usageMode: 'slow' });

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('never touches the database', async () => {
    const phone = await renderApp({ deviceState: { usageAccess: 'granted' } });
    const prepare = jest.spyOn(phone.database, 'prepare');

    await pressButtons('Menu', 'Usage');

    expect(prepare).not.toHaveBeenCalled();
  });
});
