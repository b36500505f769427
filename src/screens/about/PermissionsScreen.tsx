import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';

const PERMISSIONS = [
  { name: 'QUERY_ALL_PACKAGES', icon: 'apps' },
  { name: 'CAMERA', icon: 'camera-outline' },
  { name: 'PACKAGE_USAGE_STATS', icon: 'chart-bar' },
  { name: 'WRITE_EXTERNAL_STORAGE', icon: 'image-outline' },
  { name: 'REQUEST_DELETE_PACKAGES', icon: 'trash-can-outline' },
  { name: 'EXPAND_STATUS_BAR', icon: 'bell-outline' },
  { name: 'VIBRATE', icon: 'vibrate' },
  { name: 'ACCESS_NETWORK_STATE', icon: 'lan-disconnect' },
] as const;

export function PermissionsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.permissionsTitle')}>
      <ScrollBody>
        <Text variant="paragraph" color="textSecondary">
          {t('about.noInternet')}
        </Text>
        <RowGroup>
          {PERMISSIONS.map(({ name, icon }) => (
            <Row
              key={name}
              leading={<IconTile icon={icon} />}
              title={t(`about.permissions.${name}.title`)}
              subtitle={t(`about.permissions.${name}.reason`)}
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
