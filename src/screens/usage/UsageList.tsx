import type { ReactNode } from 'react';

import { CardSegment } from '../../components/Card';
import { ListBody } from '../../components/ListBody';
import { SPACING } from '../../constants/dimensions';
import type { UsageReport } from './loadUsage';
import { UsageChart } from './UsageChart';
import { UsageRow } from './UsageRow';

export function UsageList({ report }: { report: UsageReport }): ReactNode {
  const { entries, period } = report;
  const longestMs = Math.max(...entries.map((entry) => entry.totalForegroundMs));
  return (
    <ListBody
      data={entries}
      keyExtractor={(entry) => entry.packageName}
      ListHeaderComponent={<UsageChart summary={report} />}
      ListHeaderComponentStyle={{ paddingBottom: SPACING.md }}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
          <UsageRow entry={item} longestMs={longestMs} now={period.endsAt} />
        </CardSegment>
      )}
    />
  );
}
