import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { RowGroup } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { SheetAction } from '../../components/SheetAction';
import { useNotifier } from '../../hooks/useNotifier';
import { useSetting, useStores } from '../../stores/StoresContext';
import { THEME_PREFERENCES, type ThemePreference } from '../../types/settings';

const THEME_ICONS: Record<ThemePreference, IconName> = {
  dark: 'weather-night',
  light: 'white-balance-sunny',
  system: 'theme-light-dark',
};

export function ThemeSheet(): ReactNode {
  const { t } = useTranslation();
  const { settingsStore } = useStores();
  const { reportResult } = useNotifier();
  const selectedTheme = useSetting('theme');
  return (
    <BottomSheet title={t('settings.theme')}>
      <RowGroup>
        {THEME_PREFERENCES.map((theme) => (
          <SheetAction
            key={theme}
            role="radio"
            aria-checked={theme === selectedTheme}
            icon={THEME_ICONS[theme]}
            title={t(`settings.themes.${theme}`)}
            trailing={theme === selectedTheme && <Icon name="check" color="accentText" />}
            onPress={() => reportResult(settingsStore.getState().updateSettings({ theme }))}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
