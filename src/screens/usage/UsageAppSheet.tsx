import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppIcon } from '../../components/AppIcon';
import { BottomSheet } from '../../components/BottomSheet';
import { RowGroup } from '../../components/Card';
import { SheetAction } from '../../components/SheetAction';
import { CONTROL_HEIGHT } from '../../constants/dimensions';
import { useAppCommands } from '../../hooks/useAppCommands';
import { useInstalledApp } from '../../hooks/useInstalledApp';
import type { ScreenProps } from '../../navigation/routes';

export function UsageAppSheet({ route }: ScreenProps<'UsageApp'>): ReactNode {
  const { t } = useTranslation();
  const app = useInstalledApp(route.params.app);
  const { launchApp, openAppInfo } = useAppCommands();
  return (
    <BottomSheet title={app.label} icon={<AppIcon app={app} size={CONTROL_HEIGHT} />}>
      <RowGroup>
        <SheetAction icon="open-in-new" title={t('common.open')} onPress={() => launchApp(app)} />
        <SheetAction
          icon="information-outline"
          title={t('common.appInfo')}
          onPress={() => openAppInfo(app)}
        />
      </RowGroup>
    </BottomSheet>
  );
}
