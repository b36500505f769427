import {
  codegenNativeComponent,
  type CodegenTypes,
  type HostComponent,
  type ViewProps,
} from 'react-native';

type ScrollableChangeEvent = Readonly<{ isScrollable: boolean }>;

export interface NativeProps extends ViewProps {
  widgetId: CodegenTypes.Int32;
  interactive: boolean;
  onWidgetLoadError?: CodegenTypes.DirectEventHandler<null>;
  onScrollableChange?: CodegenTypes.DirectEventHandler<ScrollableChangeEvent>;
}

export default codegenNativeComponent<NativeProps>('QuoinWidgetView') as HostComponent<NativeProps>;
