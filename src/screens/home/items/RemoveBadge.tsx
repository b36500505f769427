import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { OVERLAY_COLORS } from '../../../constants/colors';
import { MIN_TOUCH_SIZE, RADII } from '../../../constants/dimensions';
import { getRectStyle, type Point } from '../geometry/rects';

const BADGE_SIZE = 22;
const BADGE_OFFSET = -7;
const SLOP = MIN_TOUCH_SIZE - BADGE_SIZE;
/** The target extends mostly upward, so that the middle of a small icon stays tappable. */
const HIT_SLOP = { top: SLOP - 4, bottom: 4, left: SLOP / 2, right: SLOP / 2 };

interface RemoveBadgeProps {
  itemLabel: string;
  /** The item's top start corner. */
  corner: Point;
  onPress: () => void;
}

export function RemoveBadge({ itemLabel, corner, onPress }: RemoveBadgeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('home.removeItem', { label: itemLabel })}
      hitSlop={HIT_SLOP}
      onPress={onPress}
      style={[
        getRectStyle({
          x: corner.x + BADGE_OFFSET,
          y: corner.y + BADGE_OFFSET,
          width: BADGE_SIZE,
          height: BADGE_SIZE,
        }),
        styles.badge,
      ]}
    >
      <Icon name="minus" size={16} color="background" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: OVERLAY_COLORS.text,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.4)',
  },
});
