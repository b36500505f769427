import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppIcon } from '../../components/AppIcon';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { getAppId } from '../../domain/apps/appKeys';
import { resolveApp } from '../../domain/apps/resolveApp';
import { useNotifier } from '../../hooks/useNotifier';
import { getAppAccessibilityLabel } from '../../i18n/getAppAccessibilityLabel';
import { useAppsStore, useSystemStore } from '../../stores/StoresContext';
import { sortByLabel } from '../../utils/sortByLabel';

export function HiddenAppsScreen(): ReactNode {
  const { t } = useTranslation();
  const { reportResult } = useNotifier();
  const { appsById, hiddenApps, unhideApp } = useAppsStore((state) => state);
  const locale = useSystemStore((state) => state.locale);
  const apps = sortByLabel(
    hiddenApps.map((appKey) => resolveApp(appsById, appKey)),
    locale,
  );

  return (
    <Screen title={t('settings.hiddenApps.title')}>
      {apps.length === 0 ? (
        <EmptyState
          icon="eye-outline"
          title={t('settings.hiddenApps.empty.title')}
          message={t('settings.hiddenApps.empty.message')}
        />
      ) : (
        <ScrollBody>
          <Text variant="paragraph" color="textSecondary">
            {t('settings.hiddenApps.explanation')}
          </Text>
          <RowGroup>
            {apps.map((app) => (
              <Row
                key={getAppId(app)}
                isTruncated
                leading={<AppIcon app={app} size={40} />}
                title={app.label}
                trailing={
                  <Button
                    isCompact
                    variant="secondary"
                    label={t('settings.hiddenApps.unhide')}
                    accessibilityLabel={t('settings.hiddenApps.unhideLabel', {
                      label: getAppAccessibilityLabel(app, t),
                    })}
                    onPress={() => reportResult(unhideApp(app))}
                  />
                }
              />
            ))}
          </RowGroup>
        </ScrollBody>
      )}
    </Screen>
  );
}
