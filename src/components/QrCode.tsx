import { memo, useMemo, type ReactNode } from 'react';
import QRCode from 'react-native-qrcode-svg';

import { QR_COLORS } from '../constants/colors';
import { ERROR_CORRECTION_LEVEL, getModuleCount, getQuietZone } from '../domain/codes/qrGeometry';

interface QrCodeProps {
  rawValue: string;
  /** In dp, including the quiet zone. */
  size: number;
}

export const QrCode = memo(function QrCode({ rawValue, size }: QrCodeProps): ReactNode {
  const moduleCount = useMemo(() => getModuleCount(rawValue), [rawValue]);
  return (
    <QRCode
      value={rawValue}
      size={size}
      ecl={ERROR_CORRECTION_LEVEL}
      quietZone={getQuietZone(size, moduleCount)}
      color={QR_COLORS.module}
      backgroundColor={QR_COLORS.background}
    />
  );
});
