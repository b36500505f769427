import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CONTENT_TYPE_ICONS } from '../../components/contentTypeIcons';
import { getAccessibilityActionProps } from '../../components/getAccessibilityActionProps';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useDeleteRecord } from '../../hooks/useDeleteRecord';
import { getCodeTitle } from '../../i18n/getCodeTitle';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { CodeRecord } from '../../types/codes';
import { SwipeToDelete } from './SwipeToDelete';

export const HistoryRow = memo(function HistoryRow({ record }: { record: CodeRecord }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { formatDate } = useDateFormat();
  const deleteRecord = useDeleteRecord();
  const { contentType, format, origin } = record;
  const typeName = t(
    contentType === 'product' ? `codes.formats.${format}` : `codes.types.${contentType}`,
  );
  const subtitle = [t(`history.origins.${origin}`), typeName].join(t('common.separator'));
  const time = formatDate(record.createdAt, 'time');

  function openRecord(): void {
    if (origin === 'created') {
      navigation.navigate('QrDetail', { record });
    } else {
      navigation.navigate('ScanResult', { record, saveStatus: 'saved' });
    }
  }

  return (
    <SwipeToDelete rowKey={record.id} onDelete={() => deleteRecord(record)}>
      <Row
        isTruncated
        leading={<IconTile icon={CONTENT_TYPE_ICONS[contentType]} />}
        title={getCodeTitle(record, t)}
        subtitle={subtitle}
        trailing={
          <Text variant="caption" color="textSecondary" isCompact>
            {time}
          </Text>
        }
        accessibilityHint={[subtitle, time].join(t('common.separator'))}
        {...getAccessibilityActionProps([
          { name: 'delete', label: t('common.delete'), run: () => deleteRecord(record) },
        ])}
        onPress={openRecord}
      />
    </SwipeToDelete>
  );
});
