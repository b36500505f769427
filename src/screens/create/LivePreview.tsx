import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/Card';
import { DotPattern } from '../../components/DotPattern';
import { Icon } from '../../components/Icon';
import { QrCard } from '../../components/QrCard';
import { Text } from '../../components/Text';
import { BORDER_WIDTH, RADII, SHORT_WINDOW_HEIGHT, SPACING } from '../../constants/dimensions';
import { useColors } from '../../hooks/useColors';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { getCodeTitle } from '../../i18n/getCodeTitle';

/** Encoding blocks the JavaScript thread in proportion to the length, so a long value waits longer. */
function getEncodeDelayMs(rawValue: string | null): number {
  return rawValue === null ? 0 : 200 + rawValue.length / 2;
}

interface LivePreviewProps {
  /** Null while the form is invalid. */
  rawValue: string | null;
}

const PreviewCard = memo(function PreviewCard({ rawValue }: LivePreviewProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const size = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 108 : 152;
  return (
    <Card style={[styles.card, { backgroundColor: colors.sheet }]}>
      <DotPattern />
      {rawValue === null ? (
        <View
          style={[
            styles.placeholder,
            {
              width: size,
              height: size,
              borderColor: colors.handle,
              backgroundColor: colors.surface,
            },
          ]}
        >
          <Icon name="qrcode" size={56} color="handle" />
        </View>
      ) : (
        <QrCard rawValue={rawValue} size={size} />
      )}
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        style={[styles.caption, { backgroundColor: colors.sheet }]}
      >
        {rawValue === null
          ? t('create.previewPlaceholder')
          : getCodeTitle({ label: null, rawValue, format: 'QR_CODE' }, t)}
      </Text>
    </Card>
  );
});

/** Encodes only during a pause in typing. */
export function LivePreview({ rawValue }: LivePreviewProps): ReactNode {
  return <PreviewCard rawValue={useDebouncedValue(rawValue, getEncodeDelayMs(rawValue))} />;
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.lg },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
    borderWidth: BORDER_WIDTH,
    borderStyle: 'dashed',
  },
  caption: { maxWidth: '100%', paddingHorizontal: SPACING.sm },
});
