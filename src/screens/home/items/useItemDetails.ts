import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { AppsById } from '../../../domain/apps/reconcileApps';
import { findPackageApp, resolveApp } from '../../../domain/apps/resolveApp';
import { getAppAccessibilityLabel } from '../../../i18n/getAppAccessibilityLabel';
import { useAppsStore, useStores } from '../../../stores/StoresContext';
import { selectWidgetStatus } from '../../../stores/widgetsStore';
import type { HomeItem } from '../../../types/layout';
import type { WidgetProvider } from '../../../types/widgets';

export interface ItemDetails {
  label: string;
  accessibilityLabel: string;
  /** Null unless the item is a widget whose provider is known. */
  provider: WidgetProvider | null;
}

function getItemLabel(
  item: HomeItem,
  provider: WidgetProvider | null,
  appsById: AppsById,
  t: TFunction,
): string {
  switch (item.kind) {
    case 'shortcut':
      return resolveApp(appsById, item).label;
    case 'widget':
      return t('widgets.itemLabel', {
        label: provider?.label ?? findPackageApp(appsById, item)?.label ?? item.packageName,
      });
    case 'folder':
      return item.label || t('home.folder.defaultName');
    case 'code':
    case 'pinnedShortcut':
      return item.label;
  }
}

export function useItemDetails(item: HomeItem): ItemDetails {
  const { t } = useTranslation();
  const provider = useStore(
    useStores().widgetsStore,
    (state) => selectWidgetStatus(state, item)?.provider ?? null,
  );
  const label = useAppsStore(({ appsById }) => getItemLabel(item, provider, appsById, t));
  const accessibilityLabel = useAppsStore(({ appsById }) =>
    item.kind === 'shortcut' ? getAppAccessibilityLabel(resolveApp(appsById, item), t) : label,
  );
  return { label, accessibilityLabel, provider };
}
