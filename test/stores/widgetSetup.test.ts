import { getSampleProvider } from '../../dev/samples/widgets';
import { createLayout, createWidget } from '../support/factories';
import { createTestPhone, flushPromises, startStores } from '../support/testPhone';

const PROVIDER = getSampleProvider('World clock');
const DESTINATION = { kind: 'page', pageId: 'page-0', span: { spanX: 2, spanY: 1 } };
let phone;

const listWidgetIds = () => phone.services.widgets.listWidgetIds();

async function answerPrompts(...options) {
  await flushPromises();
  for (const option of options) {
    phone.device.getState().prompt.selectOption(option);
    await flushPromises();
  }
}

describe('addWidget', () => {
  const fillPage = () =>
    phone.layoutStore.getState().updateLayout(() => ({
      ok: true,
      layout: createLayout([createWidget('maps', { spanX: 4, spanY: 5, widgetId: null })]),
    }));

  beforeEach(async () => {
    phone = await startStores(await createTestPhone({ items: [] }));
  });

  it('stores the id of a bound and configured widget', async () => {
    phone.widgetSetup.addWidget(PROVIDER, DESTINATION);

    await answerPrompts('Allow', 'Save');

    expect((await phone.loadData()).layout.items).toMatchObject([{ widgetId: 101, spanX: 2 }]);
    expect(await listWidgetIds()).toEqual([101]);
  });

  it.each([
    ['the bind is refused', ['Cancel']],
    ['configuration is cancelled', ['Allow', 'Cancel']],
  ])('leaves no item or id when %s', async (_, answers) => {
    phone.widgetSetup.addWidget(PROVIDER, DESTINATION);

    await answerPrompts(...answers);

    expect([phone.getItems(), await listWidgetIds()]).toEqual([[], []]);
  });

  it('returns pageFull without asking to bind', async () => {
    fillPage();

    expect(await phone.widgetSetup.addWidget(PROVIDER, DESTINATION)).toEqual({
      ok: false,
      error: 'pageFull',
    });
  });

  it('releases the id when the page filled during configuration', async () => {
    const result = phone.widgetSetup.addWidget(PROVIDER, DESTINATION);
    await answerPrompts('Allow');
    fillPage();

    await answerPrompts('Save');

    expect([(await result).error, await listWidgetIds()]).toEqual(['pageFull', []]);
  });

  it.each([
    { step: 'binding', before: [], after: ['Allow', 'Save'], widgetIds: [101] },
    { step: 'configuration', before: ['Allow'], after: ['Save'], widgetIds: [101] },
    { step: 'a cancelled configuration', before: ['Allow'], after: ['Cancel'], widgetIds: [] },
  ])('completes after process death during $step', async ({ before, after, widgetIds }) => {
    phone.widgetSetup.addWidget(PROVIDER, DESTINATION);
    await answerPrompts(...before);

    phone.stopStores();
    phone = await startStores(phone);
    await answerPrompts(...after);

    expect((await phone.loadData()).layout.items.map((item) => item.widgetId)).toEqual(widgetIds);
    expect(await listWidgetIds()).toEqual(widgetIds);
  });
});

describe('a widget id', () => {
  it('that no item holds is released at start', async () => {
    phone = await startStores(
      await createTestPhone({
        items: [createWidget('maps')],
        deviceState: { providerNamesByWidgetId: { 1: 'Provider', 2: 'Provider' } },
      }),
    );

    expect(await listWidgetIds()).toEqual([1]);
  });

  it.each([
    ['is kept while its removal can be undone', () => undefined, [1]],
    ['is kept after Undo', () => phone.undoStore.getState().undoRemoval(), [1]],
    ['is released when a pause commits its removal', () => phone.device.pauseApp(), []],
  ])('%s', async (_, finishRemoval, widgetIds) => {
    phone = await startStores(await createTestPhone({ items: [createWidget('maps')] }));
    phone.layoutStore.getState().removeItem('maps');
    await flushPromises();

    finishRemoval();
    await flushPromises();

    expect(await listWidgetIds()).toEqual(widgetIds);
  });
});
