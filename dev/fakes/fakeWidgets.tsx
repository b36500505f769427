import { useEffect, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { WidgetService, WidgetViewProps } from '../../src/services/WidgetService';
import type { PendingWidgetPhase } from '../../src/types/widgets';
import { createSvgUri } from '../samples/apps';
import { SAMPLE_WIDGETS, type SampleWidget } from '../samples/widgets';
import type { FakeDevice } from './device';
import { findInstalledPackage } from './fakeApps';

const PREVIEW_CELL_SIZE = 84;

export function createFakeWidgetService(device: FakeDevice): WidgetService {
  const listWidgets = (): SampleWidget[] =>
    SAMPLE_WIDGETS.filter(({ provider }) => findInstalledPackage(device, provider));
  const findWidget = (providerName?: string | null): SampleWidget | undefined =>
    listWidgets().find(({ provider }) => provider.providerName === providerName);
  const findBoundWidget = (widgetId: number): SampleWidget | undefined =>
    findWidget(device.getState().providerNamesByWidgetId[widgetId]);

  function setBinding(widgetId: number, providerName: string | null): void {
    device.setState({
      providerNamesByWidgetId: {
        ...device.getState().providerNamesByWidgetId,
        [widgetId]: providerName,
      },
    });
  }

  function setPhase(widgetId: number, phase: PendingWidgetPhase): void {
    const { pendingWidget } = device.getState();
    if (pendingWidget?.widgetId === widgetId) {
      device.setState({ pendingWidget: { ...pendingWidget, phase } });
      device.events.pendingWidgetChanged.emit();
    }
  }

  function WidgetView({
    widgetId,
    width,
    height,
    isInteractive,
    onLoadError,
    onScrollableChange,
  }: WidgetViewProps): ReactNode {
    const widget = findBoundWidget(widgetId);
    useEffect(() => {
      if (widget === undefined) {
        onLoadError();
      } else {
        onScrollableChange(widget.contentHeight !== undefined);
      }
    }, [widget, onLoadError, onScrollableChange]);
    return (
      widget && (
        <ScrollView
          aria-label={`${widget.provider.label} content`}
          scrollEnabled={isInteractive && widget.contentHeight !== undefined}
          showsVerticalScrollIndicator={false}
          style={{ width, height, borderRadius: 24 }}
        >
          <SvgXml
            xml={widget.drawSvg(
              Math.floor(width),
              Math.max(Math.floor(height), widget.contentHeight ?? 0),
            )}
          />
        </ScrollView>
      )
    );
  }

  return {
    WidgetView,
    listProviders: async () => listWidgets().map(({ provider }) => provider),

    async loadPreviewUri({ providerName }) {
      const widget = findWidget(providerName);
      if (widget === undefined) {
        return null;
      }
      const { targetCellWidth, targetCellHeight } = widget.provider;
      return createSvgUri(
        widget.drawSvg(targetCellWidth * PREVIEW_CELL_SIZE, targetCellHeight * PREVIEW_CELL_SIZE),
      );
    },

    async findProvider(widgetId) {
      const widget = findBoundWidget(widgetId);
      return widget ? { ...widget.provider } : null;
    },

    async allocateWidgetId(serializedRequest) {
      const widgetId = device.getState().lastWidgetId + 1;
      device.setState({
        lastWidgetId: widgetId,
        pendingWidget: { widgetId, phase: 'allocated', serializedRequest },
      });
      setBinding(widgetId, null);
      return widgetId;
    },

    bindWidget(widgetId, { providerName }) {
      setPhase(widgetId, 'binding');
      return device.showPrompt(
        'Allow Quoin to create widgets and access their data?',
        ['Allow', 'Cancel'],
        (option) => {
          const isAllowed = option === 'Allow';
          setBinding(widgetId, isAllowed ? providerName : null);
          setPhase(widgetId, isAllowed ? 'bound' : 'cancelled');
          return isAllowed;
        },
      );
    },

    configureWidget(widgetId) {
      setPhase(widgetId, 'configuring');
      return device.showPrompt(
        `Set up ${findBoundWidget(widgetId)?.provider.label}`,
        ['Save', 'Cancel'],
        (option) => {
          setPhase(widgetId, option === 'Save' ? 'configured' : 'cancelled');
          return option === 'Save';
        },
      );
    },

    getPendingWidget: async () => device.getState().pendingWidget,
    clearPendingWidget: async () => device.setState({ pendingWidget: null }),
    listWidgetIds: async () => Object.keys(device.getState().providerNamesByWidgetId).map(Number),

    async releaseWidgetId(widgetId) {
      const { [widgetId]: releasedProviderName, ...providerNamesByWidgetId } =
        device.getState().providerNamesByWidgetId;
      device.setState({ providerNamesByWidgetId });
    },

    onPendingWidgetChanged: device.events.pendingWidgetChanged.subscribe,
  };
}
