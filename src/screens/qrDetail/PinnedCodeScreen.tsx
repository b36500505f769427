import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { renameItem } from '../../domain/layout/items';
import { useNotifier } from '../../hooks/useNotifier';
import { useReportRemoval } from '../../hooks/useReportRemoval';
import { getCodeTitle } from '../../i18n/getCodeTitle';
import type { ScreenProps } from '../../navigation/routes';
import { useCloseRoute } from '../../navigation/useCloseRoute';
import { useStores } from '../../stores/StoresContext';
import { CodeDisplay } from './CodeDisplay';

export function PinnedCodeScreen({ route }: ScreenProps<'PinnedCode'>): ReactNode {
  const { t } = useTranslation();
  const { item } = route.params;
  const { layoutStore } = useStores();
  const { reportResult } = useNotifier();
  const reportRemoval = useReportRemoval();
  const closeRoute = useCloseRoute();
  const [label, setLabel] = useState(item.label);

  function saveLabel(text: string): boolean {
    const title = getCodeTitle(
      { label: text.trim(), rawValue: item.rawValue, format: 'QR_CODE' },
      t,
    );
    const result = layoutStore
      .getState()
      .updateLayout((layout) => renameItem(layout, item.id, title));
    reportResult(result);
    if (result.ok) {
      setLabel(title);
    }
    return result.ok;
  }

  function unpinCode(): void {
    if (closeRoute()) {
      reportRemoval(layoutStore.getState().removeItem(item.id), t('home.removed'));
    }
  }

  return (
    <CodeDisplay
      rawValue={item.rawValue}
      label={label}
      detail={t('codes.pinned')}
      headerActions={
        <IconButton icon="pin-off-outline" label={t('codes.unpin')} onPress={unpinCode} />
      }
      onSaveLabel={saveLabel}
    />
  );
}
