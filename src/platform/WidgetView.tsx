import type { ReactElement } from 'react';

import type { WidgetViewProps } from '../services/WidgetService';
import QuoinWidgetView from './specs/QuoinWidgetViewNativeComponent';

export function WidgetView({
  widgetId,
  width,
  height,
  isInteractive,
  onLoadError,
  onScrollableChange,
}: WidgetViewProps): ReactElement {
  return (
    <QuoinWidgetView
      key={widgetId}
      widgetId={widgetId}
      interactive={isInteractive}
      style={{ width, height }}
      onWidgetLoadError={() => onLoadError()}
      onScrollableChange={(event) => onScrollableChange(event.nativeEvent.isScrollable)}
    />
  );
}
