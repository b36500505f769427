import { DEFAULT_SETTINGS } from '../../src/constants/settings';
import { HOUR_MS } from '../../src/constants/timing';
import { toAppKey, toProviderKey } from '../../src/domain/apps/appKeys';
import { createCodeRecord } from '../../src/domain/codes/createCodeRecord';
import { createItem } from '../../src/domain/layout/items';
import { openRepository } from '../../src/storage/repository';
import type { SqlDriver } from '../../src/storage/SqlDriver';
import type { AppKey } from '../../src/types/apps';
import type { HomeItem } from '../../src/types/layout';
import { createRange } from '../../src/utils/collections';
import type { FakeDevice } from '../fakes/device';
import {
  getSampleApp,
  PERSONAL_PROFILE,
  SAMPLE_APPS,
  SAMPLE_WORK_APPS,
  WORK_PROFILE,
} from './apps';
import { SAMPLE_CODES } from './codes';
import { getSampleProvider } from './widgets';

const GUEST_WIFI = { label: 'Guest Wi-Fi', rawValue: 'WIFI:T:WPA;S:Guest;P:sunflower;H:false;;' };

function getAppKey(label: string): AppKey {
  return toAppKey(getSampleApp(label));
}

function createSampleShortcut(label: string): HomeItem {
  return createItem({ kind: 'shortcut', ...getAppKey(label) });
}

function createSampleFolder(label: string, appLabels: string[]): HomeItem {
  return createItem({ kind: 'folder', label, apps: appLabels.map(getAppKey) });
}

export function createSampleWidget(label: string, widgetId: number | null): HomeItem {
  const provider = getSampleProvider(label);
  return createItem(
    { kind: 'widget', ...toProviderKey(provider), widgetId },
    { spanX: provider.targetCellWidth, spanY: provider.targetCellHeight },
  );
}

/** Makes the device's widget host hold the id of each widget among `items`. */
export function bindWidgetItems(device: FakeDevice, items: HomeItem[]): void {
  const bindings = items.flatMap((item) =>
    item.kind === 'widget' && item.widgetId !== null ? [[item.widgetId, item.providerName]] : [],
  );
  device.setState({ providerNamesByWidgetId: Object.fromEntries(bindings) });
}

function createSampleItems(): HomeItem[] {
  const pageItems: [item: HomeItem, pageIndex: number, col: number, row: number][] = [
    [createSampleWidget('Today', 1), 0, 0, 0],
    [createSampleShortcut('Calendar'), 0, 2, 0],
    [createSampleShortcut('Gallery'), 0, 3, 0],
    [createSampleShortcut('Maps'), 0, 2, 1],
    [createSampleShortcut('Mail'), 0, 3, 1],
    [createSampleShortcut('Notes'), 0, 0, 2],
    [createSampleShortcut('Podcasts'), 0, 1, 2],
    [createSampleFolder('Money', ['Bank', 'Wallet', 'Calculator', 'Authenticator']), 0, 2, 2],
    [createItem({ kind: 'code', ...GUEST_WIFI }), 0, 3, 2],
    [createSampleWidget('Now playing', 2), 1, 0, 0],
    [createSampleWidget('Checklist', 3), 1, 0, 1],
    [createSampleShortcut('Books'), 1, 2, 1],
    [createSampleShortcut('News'), 1, 3, 1],
    [createSampleShortcut('Fitness'), 2, 0, 0],
  ];
  return [
    ...pageItems.map(([item, pageIndex, col, row]) => ({
      ...item,
      pageId: `page-${pageIndex}`,
      col,
      row,
    })),
    ...['Phone', 'Messages', 'Browser', 'Camera', 'Music'].map((label, dockSlot) => ({
      ...createSampleShortcut(label),
      dockSlot,
    })),
  ];
}

/** Fills the database and the device as after some weeks of use. */
export function loadSampleData(device: FakeDevice, driver: SqlDriver): void {
  const now = Date.now();
  const items = createSampleItems();
  const scannedRecords = SAMPLE_CODES.map(({ rawValue, format = 'QR_CODE' }, index) =>
    createCodeRecord(
      { source: 'camera', format, rawValue },
      now - Math.round((index + 1) ** 2.1 * 1.48 * HOUR_MS),
    ),
  );
  openRepository(driver).replaceUserData({
    layout: {
      pages: createRange(3).map((index) => ({ id: `page-${index}`, index, columns: 4, rows: 5 })),
      items,
    },
    settings: DEFAULT_SETTINGS,
    hiddenApps: [],
    records: [
      createCodeRecord({ source: 'form', format: 'QR_CODE', ...GUEST_WIFI }, now),
      ...scannedRecords,
    ],
    counters: { scannedTotal: 128, createdTotal: 14 },
  });
  bindWidgetItems(device, items);
  device.setState({
    isDefaultHome: true,
    apps: [...SAMPLE_APPS, ...SAMPLE_WORK_APPS],
    profiles: [PERSONAL_PROFILE, WORK_PROFILE],
  });
}
