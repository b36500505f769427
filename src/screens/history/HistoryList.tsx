import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '../../components/Card';
import { ListBody } from '../../components/ListBody';
import { SectionTitle } from '../../components/SectionTitle';
import { SPACING } from '../../constants/dimensions';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { CodeRecord } from '../../types/codes';
import { getDayStart } from '../../utils/dates';
import { HistoryRow } from './HistoryRow';

interface HistoryListProps {
  header: ReactElement;
  /** Newest first. Undefined while loading. */
  records: CodeRecord[] | undefined;
  onEndReached: () => void;
}

export function HistoryList({ header, records, onEndReached }: HistoryListProps): ReactNode {
  const { formatDay } = useDateFormat();
  const rows = useMemo(() => {
    const dayStarts = records?.map((record) => getDayStart(record.createdAt)) ?? [];
    return records?.map((record, index) => ({
      record,
      isFirstOfDay: dayStarts[index] !== dayStarts[index - 1],
      isLastOfDay: dayStarts[index] !== dayStarts[index + 1],
    }));
  }, [records]);

  return (
    <ListBody
      data={rows}
      ListHeaderComponent={header}
      keyExtractor={(row) => row.record.id}
      getItemType={(row) => (row.isFirstOfDay ? 'withHeading' : 'plain')}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      renderItem={({ item: { record, isFirstOfDay, isLastOfDay } }) => (
        <>
          {isFirstOfDay && (
            <View style={styles.heading}>
              <SectionTitle>{formatDay(record.createdAt)}</SectionTitle>
            </View>
          )}
          <CardSegment isFirst={isFirstOfDay} isLast={isLastOfDay}>
            <HistoryRow record={record} />
          </CardSegment>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
