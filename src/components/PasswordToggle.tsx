import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

interface PasswordToggleProps {
  isVisible: boolean;
  onChange: (isVisible: boolean) => void;
}

export function PasswordToggle({ isVisible, onChange }: PasswordToggleProps): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
      iconSize={22}
      color="textSecondary"
      label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
      onPress={() => onChange(!isVisible)}
    />
  );
}
