import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { NamedAction } from '../../../components/getAccessibilityActionProps';
import type { IconName } from '../../../components/Icon';
import { moveItemToFreeDockSlot } from '../../../domain/layout/dock';
import type { CellMetrics } from '../../../domain/layout/widgetSpans';
import { useAppCommands } from '../../../hooks/useAppCommands';
import { useNotifier } from '../../../hooks/useNotifier';
import { useReportRemoval } from '../../../hooks/useReportRemoval';
import { useRootNavigation } from '../../../navigation/useRootNavigation';
import { useServices } from '../../../services/ServicesContext';
import { useSetting, useStores } from '../../../stores/StoresContext';
import type { HomeItem } from '../../../types/layout';
import type { WidgetProvider } from '../../../types/widgets';
import { listMoveSteps, listResizeSteps } from './stepActions';

const MENU_ACTION_ICONS = {
  openFolder: 'folder-open-outline',
  resize: 'resize',
  reconfigure: 'tune-variant',
  setUpWidget: 'refresh',
  moveToPage: 'page-next-outline',
  moveToDock: 'dock-bottom',
  addToFolder: 'folder-plus-outline',
  appInfo: 'information-outline',
  remove: 'trash-can-outline',
} satisfies Record<string, IconName>;

export interface MenuAction extends NamedAction {
  name: keyof typeof MENU_ACTION_ICONS;
  icon: IconName;
}

export interface ItemCommands {
  /** Opens the item, or in edit mode its sheet. */
  pressItem(item: HomeItem): void;
  removeItem(itemId: string): void;
  /** Returns the actions of the item's sheet, which are also TalkBack actions. */
  getMenuActions(item: HomeItem, provider: WidgetProvider | null): MenuAction[];
  /** Returns the TalkBack actions that move or resize the item by one cell. */
  getStepActions(item: HomeItem, provider: WidgetProvider | null): NamedAction[];
}

/** One memoized object serves every cell, so that a cell needs few hooks of its own. */
export function useItemCommands(metrics: CellMetrics): ItemCommands {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { widgets } = useServices();
  const stores = useStores();
  const appCommands = useAppCommands();
  const notifier = useNotifier();
  const reportRemoval = useReportRemoval();
  const isDockEnabled = useSetting('dockEnabled');

  return useMemo(() => {
    const { homeStore, layoutStore, widgetSetup } = stores;
    const { updateLayout } = layoutStore.getState();
    const { setOpenFolder, startEditing } = homeStore.getState();
    const { reportResult, callService } = notifier;
    const labels = t('home.actions', { returnObjects: true });

    function removeItem(itemId: string): void {
      reportRemoval(layoutStore.getState().removeItem(itemId), t('home.removed'));
    }

    function pressItem(item: HomeItem): void {
      const { isEditing, draggedItemId } = homeStore.getState();
      if (draggedItemId === item.id) {
        return;
      }
      if (isEditing) {
        navigation.navigate('ItemActions', { item });
      } else if (item.kind === 'shortcut') {
        void appCommands.launchApp(item);
      } else if (item.kind === 'pinnedShortcut') {
        appCommands.launchShortcut(item);
      } else if (item.kind === 'folder') {
        setOpenFolder(item.id);
      } else if (item.kind === 'code') {
        navigation.navigate('PinnedCode', { item });
      }
    }

    function getMenuActions(item: HomeItem, provider: WidgetProvider | null): MenuAction[] {
      const itemId = item.id;
      const actions: MenuAction[] = [];
      function addAction(name: MenuAction['name'], run: () => void): void {
        actions.push({ name, run, icon: MENU_ACTION_ICONS[name], label: labels[name] });
      }

      if (item.kind === 'folder') {
        addAction('openFolder', () => setOpenFolder(itemId));
      }
      if (provider?.canResizeHorizontally || provider?.canResizeVertically) {
        addAction('resize', () => startEditing(itemId));
      }
      if (item.kind === 'widget') {
        const { widgetId } = item;
        if (widgetId === null || provider === null) {
          addAction('setUpWidget', () => widgetSetup.bindPlaceholder(item).then(reportResult));
        } else if (provider.isReconfigurable) {
          addAction('reconfigure', () => callService(() => widgets.configureWidget(widgetId)));
        }
      }
      addAction('moveToPage', () => navigation.navigate('MoveToPage', { itemId }));
      if (isDockEnabled && item.dockSlot === null && item.kind !== 'widget') {
        addAction('moveToDock', () =>
          reportResult(updateLayout((layout) => moveItemToFreeDockSlot(layout, itemId))),
        );
      }
      if (item.kind === 'shortcut') {
        addAction('addToFolder', () => navigation.navigate('AddToFolder', { itemId }));
      }
      if ('packageName' in item) {
        addAction('appInfo', () => appCommands.openAppInfo(item));
      }
      addAction('remove', () => removeItem(itemId));
      return actions;
    }

    function getStepActions(item: HomeItem, provider: WidgetProvider | null): NamedAction[] {
      const resizeSteps = provider === null ? [] : listResizeSteps(item, provider, metrics);
      return [...listMoveSteps(item, metrics), ...resizeSteps].map(({ name, applyRule }) => ({
        name,
        label: labels[name],
        run: () => reportResult(updateLayout(applyRule)),
      }));
    }

    return { pressItem, removeItem, getMenuActions, getStepActions };
  }, [
    t,
    navigation,
    widgets,
    stores,
    appCommands,
    notifier,
    reportRemoval,
    isDockEnabled,
    metrics,
  ]);
}
