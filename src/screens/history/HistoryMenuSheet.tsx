import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { RowGroup } from '../../components/Card';
import { Row } from '../../components/Row';
import { SheetAction } from '../../components/SheetAction';
import { useNotifier } from '../../hooks/useNotifier';
import type { ScreenProps } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';

export function HistoryMenuSheet({ navigation }: ScreenProps<'HistoryMenu'>): ReactNode {
  const { t } = useTranslation();
  const { transferStore } = useStores();
  const { reportResult } = useNotifier();

  async function exportHistory(): Promise<void> {
    const result = await transferStore.getState().exportHistory();
    if (!result.ok || !result.isCancelled) {
      reportResult(result, t('history.exported'));
    }
  }

  return (
    <BottomSheet>
      <RowGroup>
        <SheetAction
          icon="file-export-outline"
          title={t('history.export')}
          subtitle={t('history.exportHint')}
          onPress={exportHistory}
        />
        <Row
          isDestructive
          icon="trash-can-outline"
          title={t('history.clear.action')}
          onPress={() => navigation.replace('ClearHistory')}
        />
      </RowGroup>
    </BottomSheet>
  );
}
