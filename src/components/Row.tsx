import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_ROW_HEIGHT, SPACING } from '../constants/dimensions';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Omit<TouchableProps, 'onPress' | 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** Truncates the title and the subtitle to one line each. */
  isTruncated?: boolean;
  onPress?: () => void;
}

export function Row({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  isDestructive,
  isTruncated,
  onPress,
  style,
  ...touchableProps
}: RowProps): ReactNode {
  const color = isDestructive ? 'danger' : 'text';
  const numberOfLines = isTruncated ? 1 : undefined;
  const content = (
    <>
      {icon ? <Icon name={icon} color={color} /> : leading}
      <View style={styles.texts}>
        <Text color={color} numberOfLines={numberOfLines} style={styles.text}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={numberOfLines}
            style={styles.text}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (onPress === undefined) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={subtitle}
      {...touchableProps}
      onPress={() => onPress()}
      style={[styles.row, style]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  texts: { flex: 1, alignItems: 'flex-start' },
  text: { maxWidth: '100%' },
});
