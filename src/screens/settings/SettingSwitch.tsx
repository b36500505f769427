import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../components/SwitchRow';
import { useNotifier } from '../../hooks/useNotifier';
import { useSetting, useStores } from '../../stores/StoresContext';

interface SettingSwitchProps {
  name: 'dockEnabled' | 'clockEnabled' | 'labelsEnabled' | 'vibrate' | 'saveScans';
  subtitle?: string;
}

export function SettingSwitch({ name, subtitle }: SettingSwitchProps): ReactNode {
  const { t } = useTranslation();
  const { settingsStore } = useStores();
  const { reportResult } = useNotifier();
  const isOn = useSetting(name);
  return (
    <SwitchRow
      title={t(`settings.switches.${name}`)}
      subtitle={subtitle}
      isOn={isOn}
      onChange={(value) => reportResult(settingsStore.getState().updateSettings({ [name]: value }))}
    />
  );
}
