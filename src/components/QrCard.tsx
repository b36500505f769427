import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QR_COLORS } from '../constants/colors';
import { QrCode } from './QrCode';

interface QrCardProps {
  rawValue: string;
  size: number;
}

/** A QR code on a rounded white card. The corners stay outside its quiet zone. */
export function QrCard({ rawValue, size }: QrCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('codes.formats.QR_CODE')}
      style={[styles.card, { width: size, height: size, borderRadius: size * 0.09 }]}
    >
      <QrCode rawValue={rawValue} size={Math.floor(size * 0.94)} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: QR_COLORS.background,
  },
});
