import { useCallback, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppCell } from '../../components/AppCell';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ListBody } from '../../components/ListBody';
import { Logo } from '../../components/Logo';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { ToastHost } from '../../components/ToastHost';
import { DARK_COLORS } from '../../constants/colors';
import { CENTERED_COLUMN, SPACING } from '../../constants/dimensions';
import { getAppId } from '../../domain/apps/appKeys';
import { useAppCommands } from '../../hooks/useAppCommands';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useSafeAreaPadding } from '../../hooks/useSafeAreaPadding';
import { useServices } from '../../services/ServicesContext';
import { NewerDatabaseError } from '../../storage/migrations';
import { DatabaseReadError } from '../../stores/createStores';
import { sortByLabel } from '../../utils/sortByLabel';

interface RecoveryScreenProps {
  error: unknown;
  onRetry: () => void;
}

function getCause(error: unknown): 'newerDatabase' | 'unreadableDatabase' | 'unexpected' {
  if (error instanceof NewerDatabaseError) {
    return 'newerDatabase';
  }
  return error instanceof DatabaseReadError ? 'unreadableDatabase' : 'unexpected';
}

/** Uses no store, so that apps and the Home selector stay reachable without the database. */
export function RecoveryScreen({ error, onRetry }: RecoveryScreenProps): ReactNode {
  const { t } = useTranslation();
  const { apps, display } = useServices();
  const { launchApp, openAppInfo, openHomeSelector } = useAppCommands();
  const safeAreaPadding = useSafeAreaPadding();
  const { result } = useAsyncValue(
    useCallback(
      async () => sortByLabel(await apps.listApps(), display.getLocale()),
      [apps, display],
    ),
  );
  const cause = getCause(error);

  useEffect(() => {
    display.setSystemBarIconStyle('light', 'light');
  }, [display]);

  const header = (
    <View style={styles.header}>
      <Logo size={64} />
      <Text role="heading" variant="headline">
        {t(`recovery.${cause}.title`)}
      </Text>
      <Text variant="paragraph" color="textSecondary">
        {t(`recovery.${cause}.message`)}
      </Text>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('recovery.changeHomeApp')}
          onPress={openHomeSelector}
        />
        <Button label={t('common.retry')} onPress={onRetry} />
      </ButtonRow>
      {result?.ok && <SectionTitle>{t('recovery.apps')}</SectionTitle>}
    </View>
  );

  return (
    <ToastHost>
      <View style={[styles.screen, safeAreaPadding]}>
        <View style={[styles.screen, CENTERED_COLUMN]}>
          <ListBody
            data={result?.ok ? result.value : []}
            numColumns={4}
            keyExtractor={getAppId}
            ListHeaderComponent={header}
            renderItem={({ item }) => (
              <AppCell app={item} onPress={launchApp} onLongPress={openAppInfo} />
            )}
          />
        </View>
      </View>
    </ToastHost>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_COLORS.background },
  header: { gap: SPACING.md, paddingTop: SPACING.xxl },
});
