import { useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useToastClearance } from '../hooks/useToastClearance';

/** A screen's bottom controls. Toasts appear above it. */
export function BottomBar(props: ViewProps): ReactNode {
  const [height, setHeight] = useState(0);
  useToastClearance(height);
  return <View {...props} onLayout={(event) => setHeight(event.nativeEvent.layout.height)} />;
}
