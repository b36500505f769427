import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppIcon } from '../../../components/AppIcon';
import { BottomSheet } from '../../../components/BottomSheet';
import { RowGroup } from '../../../components/Card';
import { SheetAction } from '../../../components/SheetAction';
import { CONTROL_HEIGHT } from '../../../constants/dimensions';
import { toPackageKey } from '../../../domain/apps/appKeys';
import { extractFromFolder } from '../../../domain/layout/folders';
import { useAppCommands } from '../../../hooks/useAppCommands';
import { useInstalledApp } from '../../../hooks/useInstalledApp';
import { useNotifier } from '../../../hooks/useNotifier';
import { useReportRemoval } from '../../../hooks/useReportRemoval';
import type { ScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { useStores } from '../../../stores/StoresContext';
import { AppShortcutList } from './AppShortcutList';

/** The long-press sheet of an app in the drawer or, with `folderId`, in a folder. */
export function AppActionsSheet({ route }: ScreenProps<'AppActions'>): ReactNode {
  const { t } = useTranslation();
  const { app: appKey, folderId } = route.params;
  const app = useInstalledApp(appKey);
  const { apps } = useServices();
  const { appsStore, homeStore, layoutStore } = useStores();
  const { openAppInfo } = useAppCommands();
  const { callService, reportResult } = useNotifier();
  const reportRemoval = useReportRemoval();

  function addToHome(): void {
    const result = layoutStore.getState().addContent({ kind: 'shortcut', ...appKey });
    reportResult(result, t('apps.addedToHome'));
    if (result.ok) {
      homeStore.getState().setDrawerMode('closed');
      homeStore.getState().showItem(result.itemId);
    }
  }

  function extractApp(sourceFolderId: string): void {
    reportResult(
      layoutStore
        .getState()
        .updateLayout((layout) => extractFromFolder(layout, sourceFolderId, appKey)),
    );
  }

  function hideApp(): void {
    reportRemoval(appsStore.getState().hideApp(appKey), t('apps.hidden', { label: app.label }));
  }

  function requestUninstall(): void {
    void callService(() => apps.requestUninstall(toPackageKey(appKey)));
  }

  return (
    <BottomSheet title={app.label} icon={<AppIcon app={app} size={CONTROL_HEIGHT} />}>
      <AppShortcutList appKey={appKey} />
      <RowGroup>
        {folderId === undefined ? (
          <SheetAction icon="plus-box-outline" title={t('apps.addToHome')} onPress={addToHome} />
        ) : (
          <SheetAction
            icon="folder-move-outline"
            title={t('home.folder.takeOut')}
            onPress={() => extractApp(folderId)}
          />
        )}
        {folderId === undefined && (
          <SheetAction icon="eye-off-outline" title={t('apps.hide')} onPress={hideApp} />
        )}
        <SheetAction
          icon="information-outline"
          title={t('common.appInfo')}
          onPress={() => openAppInfo(appKey)}
        />
        {!app.isSystemApp && (
          <SheetAction
            isDestructive
            icon="trash-can-outline"
            title={t('apps.uninstall')}
            onPress={requestUninstall}
          />
        )}
      </RowGroup>
    </BottomSheet>
  );
}
