import { fireEvent, render, screen } from '@testing-library/react-native';

import { WidgetView } from '../../src/platform/WidgetView';

function renderWidget(isInteractive = true) {
  const callbacks = { onLoadError: jest.fn(), onScrollableChange: jest.fn() };
  render(
    <WidgetView
      widgetId={7}
      width={320}
      height={180}
      isInteractive={isInteractive}
      {...callbacks}
    />,
  );
  return callbacks;
}

describe('WidgetView', () => {
  it('passes the widget id to the native view', () => {
    renderWidget();

    expect(screen.root).toHaveProp('widgetId', 7);
  });

  it('sizes the native view', () => {
    renderWidget();

    expect(screen.root).toHaveStyle({ width: 320, height: 180 });
  });

  it.each([true, false])('passes isInteractive %p', (isInteractive) => {
    renderWidget(isInteractive);

    expect(screen.root).toHaveProp('interactive', isInteractive);
  });

  it('reports a load error', () => {
    const { onLoadError } = renderWidget();

    fireEvent(screen.root, 'widgetLoadError', { nativeEvent: {} });

    expect(onLoadError).toHaveBeenCalledWith();
  });

  it('reports scrollable content', () => {
    const { onScrollableChange } = renderWidget();

    fireEvent(screen.root, 'scrollableChange', { nativeEvent: { isScrollable: true } });

    expect(onScrollableChange).toHaveBeenCalledWith(true);
  });
});
