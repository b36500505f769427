import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EditableTitle } from '../../components/EditableTitle';
import { PayloadFields } from '../../components/PayloadFields';
import { QrCard } from '../../components/QrCard';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/dimensions';
import { parsePayload } from '../../domain/codes/parsePayload';
import { useIsAfterFirstFrame } from '../../hooks/useIsAfterFirstFrame';
import { getCodeTitle } from '../../i18n/getCodeTitle';
import { useServices } from '../../services/ServicesContext';
import { ExportButtons } from './ExportButtons';
import { ExportCanvas } from './ExportCanvas';

interface CodeDisplayProps {
  rawValue: string;
  label: string;
  /** Shown after the code's type. */
  detail: string;
  headerActions: ReactNode;
  onSaveLabel: (label: string) => boolean;
}

/** Shows a code large and at full brightness, with its fields, Save and Share. */
export function CodeDisplay({
  rawValue,
  label,
  detail,
  headerActions,
  onSaveLabel,
}: CodeDisplayProps): ReactNode {
  const { t } = useTranslation();
  const { display } = useServices();
  const { width, height } = useWindowDimensions();
  const isAfterFirstFrame = useIsAfterFirstFrame();
  const canvasRef = useRef<View>(null);
  const payload = useMemo(() => parsePayload(rawValue, 'QR_CODE'), [rawValue]);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  useFocusEffect(
    useCallback(() => {
      display.setFullBrightness(true);
      return () => display.setFullBrightness(false);
    }, [display]),
  );

  return (
    <View style={styles.container}>
      {isAfterFirstFrame && <ExportCanvas ref={canvasRef} rawValue={rawValue} />}
      <Screen
        title={t('codes.formats.QR_CODE')}
        headerActions={headerActions}
        footer={<ExportButtons canvasRef={canvasRef} />}
      >
        <ScrollBody>
          <QrCard rawValue={rawValue} size={Math.round(Math.min(width * 0.83, height * 0.42))} />
          <View style={styles.heading}>
            <EditableTitle
              value={label}
              placeholder={getCodeTitle({ label: null, rawValue, format: 'QR_CODE' }, t)}
              editLabel={t('codes.editLabel')}
              onSave={onSaveLabel}
            />
            <Text variant="caption" color="textSecondary" isCentered>
              {[t(`codes.types.${payload.contentType}`), detail].join(t('common.separator'))}
            </Text>
          </View>
          <PayloadFields
            payload={payload}
            isPasswordVisible={isPasswordVisible}
            onPasswordVisibilityChange={setIsPasswordVisible}
          />
        </ScrollBody>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  heading: { gap: SPACING.xs, paddingBottom: SPACING.sm },
});
