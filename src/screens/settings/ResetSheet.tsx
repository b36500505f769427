import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { useNotifier } from '../../hooks/useNotifier';
import type { ScreenProps } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';

export function ResetSheet({ route }: ScreenProps<'Reset'>): ReactNode {
  const { t } = useTranslation();
  const { target } = route.params;
  const { codesStore, layoutStore } = useStores();
  const { reportResult } = useNotifier();

  function resetTarget(): void {
    const result =
      target === 'layout'
        ? layoutStore.getState().resetLayout()
        : codesStore.getState().resetCounters();
    reportResult(result, t(`settings.reset.${target}.done`));
  }

  return (
    <ConfirmationSheet
      title={t(`settings.reset.${target}.title`)}
      message={t(`settings.reset.${target}.message`)}
      confirmLabel={t(`settings.reset.${target}.action`)}
      onConfirm={resetTarget}
    />
  );
}
