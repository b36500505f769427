import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import type { RecordFilter } from '../../storage/codeRepository';
import { ORIGIN_ICONS } from './Totals';

/** Explains why a tab or a search has no rows although History has records. */
export function FilterEmptyState({ filter }: { filter: RecordFilter }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { origin, searchQuery } = filter;
  if (origin === null || searchQuery !== '') {
    return (
      <EmptyState icon="magnify" title={t('history.noMatch')} message={t('common.noMatchHint')} />
    );
  }
  return (
    <EmptyState
      icon={ORIGIN_ICONS[origin]}
      title={t(`history.emptyTabs.${origin}.title`)}
      message={t(`history.emptyTabs.${origin}.message`)}
      action={{
        label: t(`history.emptyTabs.${origin}.action`),
        onPress: () =>
          navigation.navigate(origin === 'scanned' ? 'Scan' : 'Create', undefined, { pop: true }),
      }}
    />
  );
}
