import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { ICON_RADIUS_RATIO, RADII } from '../constants/dimensions';
import { DIMMED_OPACITY } from '../constants/colors';
import { useColors } from '../hooks/useColors';
import type { InstalledApp } from '../types/apps';
import { Icon } from './Icon';
import { IconTile } from './IconTile';

interface AppIconProps {
  /** Undefined for an app that is not in the app list. */
  app: Partial<Pick<InstalledApp, 'iconUri' | 'isWorkProfile' | 'isAvailable'>> | undefined;
  size: number;
}

export function AppIcon({ app, size }: AppIconProps): ReactNode {
  const colors = useColors();
  const badgeSize = Math.round(size * 0.38);
  return (
    <View aria-hidden style={app?.isAvailable === false && styles.unavailable}>
      {app?.iconUri ? (
        <Image
          source={{ uri: app.iconUri }}
          fadeDuration={0}
          style={{ width: size, height: size, borderRadius: size * ICON_RADIUS_RATIO }}
        />
      ) : (
        <IconTile icon="application-outline" size={size} />
      )}
      {app?.isWorkProfile && (
        <View
          style={[
            styles.badge,
            { width: badgeSize, height: badgeSize, backgroundColor: colors.text },
          ]}
        >
          <Icon name="briefcase" size={badgeSize * 0.62} color="background" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  unavailable: { opacity: DIMMED_OPACITY },
  badge: {
    position: 'absolute',
    end: -3,
    bottom: -3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
