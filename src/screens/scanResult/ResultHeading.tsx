import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CONTENT_TYPE_ICONS } from '../../components/contentTypeIcons';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/dimensions';
import { useDateFormat } from '../../hooks/useDateFormat';
import { getCodeTitle } from '../../i18n/getCodeTitle';
import type { CodeRecord } from '../../types/codes';
import type { Payload } from '../../types/payloads';
import { joinNonBlank } from '../../utils/text';

interface ResultHeadingProps {
  record: CodeRecord;
  payload: Payload;
}

export function ResultHeading({ record, payload }: ResultHeadingProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormat();
  const typeKey =
    payload.contentType === 'wifi'
      ? 'codes.wifiNetwork'
      : (`codes.types.${payload.contentType}` as const);
  const details = [
    t(`codes.formats.${record.format}`),
    record.source && t(`codes.sources.${record.source}`),
    formatDayAndTime(record.createdAt),
  ];
  return (
    <View style={styles.heading}>
      <IconTile icon={CONTENT_TYPE_ICONS[payload.contentType]} size={64} />
      <Text variant="button" color="accentText" style={styles.type}>
        {t(record.rawValue === '' ? `codes.formats.${record.format}` : typeKey)}
      </Text>
      {payload.contentType === 'url' ? (
        // The end of a host identifies its owner, so it is never truncated.
        <Text role="heading" variant="headline">
          {payload.hostname}
        </Text>
      ) : (
        <Text role="heading" variant="headline" numberOfLines={3}>
          {getCodeTitle(record, t)}
        </Text>
      )}
      <Text variant="caption" color="textSecondary">
        {joinNonBlank(details, t('common.separator'))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  type: { marginTop: SPACING.md },
});
