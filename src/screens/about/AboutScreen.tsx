import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { version } from '../../../package.json';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { LinkRow } from '../../components/LinkRow';
import { Logo } from '../../components/Logo';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/dimensions';
import type { ScreenProps } from '../../navigation/routes';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('about.title')}>
      <ScrollBody>
        <View style={styles.identity}>
          <Logo size={104} />
          <Text variant="dotMatrix" allowFontScaling={false} style={styles.wordmark}>
            {t('common.appName')}
          </Text>
          <Text variant="paragraph" color="textSecondary">
            {t('about.version', { version })}
          </Text>
        </View>
        <RowGroup>
          <Row
            leading={<IconTile icon="shield-lock-outline" />}
            title={t('about.privacy.title')}
            subtitle={t('about.privacy.message')}
          />
        </RowGroup>
        <RowGroup>
          <LinkRow
            title={t('about.permissionsTitle')}
            subtitle={t('about.permissionsHint')}
            onPress={() => navigation.navigate('Permissions')}
          />
          <LinkRow
            title={t('about.licensesTitle')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: SPACING.xxxl },
  wordmark: { fontSize: 48, lineHeight: 56, marginTop: SPACING.lg },
});
