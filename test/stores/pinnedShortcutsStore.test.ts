import { SAMPLE_PIN_REQUEST } from '../../dev/samples/apps';
import { createTestPhone, flushPromises, startStores } from '../support/testPhone';

let phone;

async function requestPin() {
  phone.device.queuePinRequest(SAMPLE_PIN_REQUEST);
  await flushPromises();
}

beforeEach(async () => {
  phone = await startStores(await createTestPhone({ deviceState: { isDefaultHome: true } }));
});

describe('a pin request', () => {
  it('adds one item when it arrives twice', async () => {
    await requestPin();
    await requestPin();

    expect(phone.getItems()).toMatchObject([{ kind: 'pinnedShortcut', label: 'Recipes' }]);
  });

  it('stays queued when its item cannot be stored', async () => {
    phone.failStatements(/^COMMIT/);

    await requestPin();

    expect(phone.device.getState().pinRequests).toEqual([SAMPLE_PIN_REQUEST]);
  });

  it('is unpinned once the removal of its item is committed', async () => {
    await requestPin();
    const setPinnedShortcuts = jest.spyOn(phone.services.appShortcuts, 'setPinnedShortcuts');
    phone.layoutStore.getState().removeItem(phone.getItems()[0].id);
    await flushPromises();

    phone.undoStore.getState().commitRemoval();
    await flushPromises();

    expect(setPinnedShortcuts.mock.calls.map(([keys]) => keys.length)).toEqual([1, 0]);
  });

  it.each(['findShortcut', 'acknowledgePinRequest'])(
    'is added once although %s fails',
    async (methodName) => {
      jest
        .spyOn(phone.services.appShortcuts, methodName)
        .mockRejectedValue(new Error('System call failed'));
      await requestPin();

      phone.device.resumeApp();
      await flushPromises();

      expect(phone.getItems()).toHaveLength(1);
    },
  );
});
