import { screen } from '@testing-library/react-native';

import { PERSONAL_PROFILE } from '../../dev/samples/apps';
import { createSampleWidget } from '../../dev/samples/loadSampleData';
import { positionItem } from '../support/factories';
import {
  answerPrompt,
  enterEditMode,
  getButton,
  pressButtons,
  queryButton,
  renderApp,
  runAccessibilityAction,
  typeText,
} from '../support/renderApp';

const createItems = (label, widgetId = 1) => [positionItem(createSampleWidget(label, widgetId))];

async function openPicker(options) {
  const phone = await renderApp(options);
  await enterEditMode();
  await pressButtons('Widgets');
  return phone;
}

describe('the Widget Picker', () => {
  it('hosts a widget on Home once binding is allowed', async () => {
    const phone = await openPicker();

    await pressButtons('Up next, 2 × 2');
    await answerPrompt(phone, 'Allow');
    await pressButtons('Done');

    expect(screen.getByLabelText('Up next content')).toBeOnTheScreen();
  });

  it('says "Not enough space on this page" when the cells are not free', async () => {
    await openPicker({ items: createItems('Month') });

    await pressButtons('Month, 4 × 3');

    expect(screen.getByText('Not enough space on this page')).toBeOnTheScreen();
  });

  it('filters widgets by name', async () => {
    await openPicker();

    await typeText('Search widgets', ' WORLD ');

    expect(getButton('World clock, 2 × 1')).toBeOnTheScreen();
    expect(queryButton('Calendar')).toBeNull();
  });
});

describe('a placed widget', () => {
  it('takes no touches in edit mode', async () => {
    const phone = await renderApp({ items: createItems('Today') });

    await enterEditMode();

    expect(screen.UNSAFE_getByType(phone.services.widgets.WidgetView).props.isInteractive).toBe(
      false,
    );
  });

  it('resizes with a TalkBack action', async () => {
    const phone = await renderApp({ items: createItems('Today') });
    await enterEditMode();

    await runAccessibilityAction('Today widget', 'makeWider');

    expect((await phone.loadData()).layout.items).toMatchObject([{ spanX: 3, spanY: 2 }]);
  });

  it('keeps its id when reconfiguration is cancelled', async () => {
    const phone = await renderApp({ items: createItems('World clock') });
    await enterEditMode();

    await pressButtons('World clock widget', 'Widget settings');
    await answerPrompt(phone, 'Cancel');

    expect(await phone.services.widgets.listWidgetIds()).toEqual([1]);
  });

  it('shows a removable placeholder when its provider is broken', async () => {
    const phone = await renderApp({
      items: createItems('Today'),
      deviceState: { providerNamesByWidgetId: {} },
    });

    await pressButtons('Couldn’t load', 'Remove');

    expect((await phone.loadData()).layout.items).toEqual([]);
  });

  it('binds on a tap when it was restored without an id', async () => {
    const phone = await renderApp({ items: createItems('Today', null) });

    await pressButtons('Tap to set up');
    await answerPrompt(phone, 'Allow');

    expect(screen.getByLabelText('Today content')).toBeOnTheScreen();
  });

  it('shows a placeholder while its profile is paused', async () => {
    await renderApp({
      items: createItems('Today'),
      deviceState: { profiles: [{ ...PERSONAL_PROFILE, isPaused: true }] },
    });

    expect(screen.getByText('Work apps are paused')).toBeOnTheScreen();
  });
});
