import { uninstallPackage } from '../../dev/fakes/fakeApps';
import {
  getSampleApp,
  PERSONAL_PROFILE,
  SAMPLE_APPS,
  SAMPLE_WORK_APPS,
  WORK_PROFILE,
} from '../../dev/samples/apps';
import { getAppId } from '../../src/domain/apps/appKeys';
import { createFolder, createManyApps, createShortcut, createWidget } from '../support/factories';
import { createTestPhone, flushPromises, startStores } from '../support/testPhone';

const MAPS = getSampleApp('Maps');
const SHORTCUT = createShortcut('maps', { col: 3, row: 4 });
const replaceMaps = (...apps) => [...SAMPLE_APPS.filter((app) => app !== MAPS), ...apps];
const startWithItems = async (items, deviceState) =>
  startStores(await createTestPhone({ items, deviceState }));

async function changePackages(phone, changes) {
  phone.device.changePackages(changes);
  await flushPromises();
}

describe('rule "Installed app changes": an uninstall', () => {
  it('removes the app’s shortcuts and widgets', async () => {
    const phone = await startWithItems([SHORTCUT, { ...createWidget('maps'), id: 'widget' }]);

    await changePackages(phone, { apps: replaceMaps() });

    expect((await phone.loadData()).layout.items).toEqual([]);
  });

  it('releases the ids of the app’s widgets', async () => {
    const phone = await startWithItems([createWidget('maps')]);

    await changePackages(phone, { apps: replaceMaps() });

    expect(await phone.services.widgets.listWidgetIds()).toEqual([]);
  });

  it('is applied at start when Quoin was not running', async () => {
    const phone = await startWithItems([SHORTCUT], { apps: replaceMaps() });

    expect(phone.getItems()).toEqual([]);
  });

  it('turns a folder with one app left into a shortcut', async () => {
    const phone = await startWithItems([createFolder('mail', ['maps', 'mail'])]);

    await changePackages(phone, { apps: replaceMaps() });

    expect(phone.getItems()).toEqual([createShortcut('mail')]);
  });

  it('in the work profile keeps the personal shortcut', async () => {
    const items = [createShortcut('calendar')];
    const phone = await startWithItems(items, {
      apps: [...SAMPLE_APPS, ...SAMPLE_WORK_APPS],
      profiles: [PERSONAL_PROFILE, WORK_PROFILE],
    });

    uninstallPackage(phone.device, SAMPLE_WORK_APPS[0]);
    await flushPromises();

    expect(phone.getItems()).toEqual(items);
  });
});

describe('a shortcut keeps its cell', () => {
  let phone;

  beforeEach(async () => {
    phone = await startWithItems([SHORTCUT]);
  });

  it.each([
    ['its app updates', { apps: replaceMaps({ ...MAPS, label: 'Maps 2', updatedAt: 2 }) }],
    ['its app is briefly unavailable', { unlistedPackageNames: [MAPS.packageName] }],
    ['the app query is empty', { apps: [] }],
  ])('when %s', async (_, changes) => {
    await changePackages(phone, changes);

    expect((await phone.loadData()).layout.items).toEqual([SHORTCUT]);
  });

  it('when the app query fails', async () => {
    jest.spyOn(phone.services.apps, 'listApps').mockRejectedValue(new Error('Binder died'));

    await changePackages(phone, { apps: replaceMaps() });

    expect((await phone.loadData()).layout.items).toEqual([SHORTCUT]);
  });

  it('when its app switches to a new launcher activity', async () => {
    const sibling = { ...MAPS, activityName: 'Navigation', label: 'Navigation' };
    await changePackages(phone, { apps: replaceMaps(sibling, MAPS) });

    await changePackages(phone, {
      apps: replaceMaps(sibling, { ...MAPS, activityName: 'DarkIcon' }),
    });

    expect((await phone.loadData()).layout.items).toEqual([
      { ...SHORTCUT, activityName: 'DarkIcon' },
    ]);
  });
});

describe('refreshApps', () => {
  it('runs no statement on a resume with no change', async () => {
    const phone = await startStores(
      await createTestPhone({ hasSampleData: true, deviceState: { apps: createManyApps(500) } }),
    );
    const prepare = jest.spyOn(phone.database, 'prepare');

    phone.device.resumeApp();
    await flushPromises();

    expect(prepare).not.toHaveBeenCalled();
  });

  it('drops a disabled app that is not on Home', async () => {
    const phone = await startWithItems([]);

    await changePackages(phone, { unlistedPackageNames: [MAPS.packageName] });

    expect(phone.appsStore.getState().appsById.has(getAppId(MAPS))).toBe(false);
  });

  it('lists apps even when their cache cannot be written', async () => {
    const phone = await createTestPhone({ items: [] });
    phone.failStatements(/^COMMIT/);

    const { appsStore } = await startStores(phone);

    expect(appsStore.getState().appsById.size).toBe(SAMPLE_APPS.length);
  });
});
