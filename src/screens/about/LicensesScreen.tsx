import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSegment } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { ListBody } from '../../components/ListBody';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { packages } from './licenses.json';

export function LicensesScreen({ navigation }: ScreenProps<'Licenses'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.licensesTitle')}>
      <ListBody
        data={packages}
        keyExtractor={({ name }) => name}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === packages.length - 1}>
            <LinkRow
              title={item.name}
              subtitle={item.license}
              onPress={() => navigation.navigate('License', { packageName: item.name })}
            />
          </CardSegment>
        )}
      />
    </Screen>
  );
}
