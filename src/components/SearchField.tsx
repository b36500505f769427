import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '../constants/dimensions';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends Pick<InputProps, 'ref' | 'onSubmitEditing' | 'enterKeyHint'> {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { placeholder, value, onChangeText } = props;
  return (
    <Input
      role="searchbox"
      aria-label={placeholder}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
      leading={<Icon name="magnify" color="textSecondary" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            iconSize={20}
            color="textSecondary"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
      containerStyle={styles.container}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: RADII.pill, paddingStart: SPACING.lg },
  input: { paddingHorizontal: SPACING.md },
});
