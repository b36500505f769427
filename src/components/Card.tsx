import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { BORDER_WIDTH, RADII } from '../constants/dimensions';
import { useColors } from '../hooks/useColors';
import { useSurfaceStyle } from '../hooks/useSurfaceStyle';

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[useSurfaceStyle(), styles.card, style]} />;
}

/** A card with a divider between its children. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list. Consecutive segments look like one `RowGroup`. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  const borderTopWidth = isFirst ? BORDER_WIDTH : 0;
  return (
    <Card
      style={[{ borderTopWidth }, !isFirst && styles.joinedAbove, !isLast && styles.joinedBelow]}
    >
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, overflow: 'hidden' },
  divider: { height: BORDER_WIDTH },
  joinedAbove: { borderTopStartRadius: 0, borderTopEndRadius: 0 },
  joinedBelow: { borderBottomStartRadius: 0, borderBottomEndRadius: 0 },
});
