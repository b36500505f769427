import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { AppIcon } from '../../components/AppIcon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { APP_ICON_SIZE, RADII, SPACING } from '../../constants/dimensions';
import { toProviderKey } from '../../domain/apps/appKeys';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useColors } from '../../hooks/useColors';
import { useServices } from '../../services/ServicesContext';
import type { Span } from '../../types/layout';
import type { WidgetProvider } from '../../types/widgets';

interface ProviderPreviewProps {
  provider: WidgetProvider;
  span: Span;
  onPress: () => void;
}

export function ProviderPreview({ provider, span, onPress }: ProviderPreviewProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { widgets } = useServices();
  const { result } = useAsyncValue(
    useCallback(() => widgets.loadPreviewUri(toProviderKey(provider)), [widgets, provider]),
  );
  const previewUri = result?.ok ? result.value : null;
  const sizeText = t('common.gridSize', { columns: span.spanX, rows: span.spanY });
  return (
    <Touchable
      aria-label={t('widgets.previewLabel', { label: provider.label, size: sizeText })}
      onPress={onPress}
      style={styles.button}
    >
      {previewUri ? (
        <Image
          source={{ uri: previewUri }}
          resizeMode="contain"
          fadeDuration={0}
          style={styles.preview}
        />
      ) : (
        <View style={[styles.preview, styles.fallback, { backgroundColor: colors.surfaceRaised }]}>
          {result !== null && (
            <AppIcon app={{ iconUri: provider.appIconUri }} size={APP_ICON_SIZE} />
          )}
        </View>
      )}
      <Text variant="button" isCentered numberOfLines={2}>
        {provider.label}
      </Text>
      <Text variant="caption" color="textSecondary" isCentered>
        {sizeText}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: '50%', paddingHorizontal: 6, paddingVertical: SPACING.sm },
  preview: { width: '100%', height: 152, marginBottom: SPACING.sm },
  fallback: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.card },
});
