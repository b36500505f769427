import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { RADII, SPACING } from '../../../constants/dimensions';
import { useExclusiveTask } from '../../../hooks/useExclusiveTask';
import { useNotifier } from '../../../hooks/useNotifier';
import { useRootNavigation } from '../../../navigation/useRootNavigation';
import { useStores } from '../../../stores/StoresContext';
import type { WidgetItem } from '../../../types/layout';
import { useItemDetails } from './useItemDetails';

/** `unbound`: restored from a backup. `broken`: its provider failed. `paused`: its profile is. */
export type PlaceholderReason = 'unbound' | 'broken' | 'paused';

const REASON_ICONS: Record<PlaceholderReason, IconName> = {
  unbound: 'widgets-outline',
  broken: 'alert-circle-outline',
  paused: 'briefcase-off-outline',
};

interface WidgetPlaceholderProps {
  item: WidgetItem;
  reason: PlaceholderReason;
}

export function WidgetPlaceholder({ item, reason }: WidgetPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { widgetSetup } = useStores();
  const { reportResult } = useNotifier();
  const { runTask } = useExclusiveTask();
  const { label } = useItemDetails(item);

  function handlePress(): void {
    if (reason === 'unbound') {
      runTask(async () => reportResult(await widgetSetup.bindPlaceholder(item)));
    } else {
      navigation.navigate('ItemActions', { item });
    }
  }

  return (
    <Touchable
      hasSurface
      onPress={handlePress}
      style={[styles.placeholder, reason === 'paused' && styles.paused]}
    >
      {item.spanY > 1 && (
        <Icon
          name={REASON_ICONS[reason]}
          size={28}
          color={reason === 'unbound' ? 'accentText' : 'textSecondary'}
        />
      )}
      <Text variant="label" isCompact>
        {label}
      </Text>
      <Text variant="small" color="textSecondary" isCompact>
        {t(`widgets.placeholder.${reason}`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.sheet,
    overflow: 'hidden',
  },
  paused: { opacity: 0.7 },
});
