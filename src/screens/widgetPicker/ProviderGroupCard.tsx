import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '../../components/AppIcon';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { SPACING } from '../../constants/dimensions';
import { getDefaultSpan, type CellMetrics } from '../../domain/layout/widgetSpans';
import type { WidgetProvider } from '../../types/widgets';
import type { ProviderGroup } from './groupProviders';
import { ProviderPreview } from './ProviderPreview';

interface ProviderGroupCardProps {
  group: ProviderGroup;
  cellMetrics: CellMetrics;
  isExpandedByDefault: boolean;
  onSelect: (provider: WidgetProvider) => void;
}

export function ProviderGroupCard({
  group,
  cellMetrics,
  isExpandedByDefault,
  onSelect,
}: ProviderGroupCardProps): ReactNode {
  const { t } = useTranslation();
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean>();
  const isExpanded = isExpandedByUser ?? isExpandedByDefault;
  return (
    <Card>
      <Row
        isTruncated
        aria-expanded={isExpanded}
        leading={<AppIcon app={group} size={40} />}
        title={group.isWorkProfile ? t('apps.workLabel', { label: group.label }) : group.label}
        subtitle={t('widgets.count', { count: group.providers.length })}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />}
        onPress={() => setIsExpandedByUser(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.previews}>
          {group.providers.map((provider) => (
            <ProviderPreview
              key={provider.providerName}
              provider={provider}
              span={getDefaultSpan(provider, cellMetrics)}
              onPress={() => onSelect(provider)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  previews: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 10,
    paddingBottom: SPACING.sm,
  },
});
