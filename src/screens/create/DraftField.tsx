import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Input } from '../../components/Input';
import { PasswordToggle } from '../../components/PasswordToggle';
import { Text } from '../../components/Text';
import { MAX_LABEL_LENGTH } from '../../constants/codes';
import { SPACING } from '../../constants/dimensions';
import type { DraftTextField } from '../../domain/codes/draft';
import type { DraftForm } from './useDraft';
import type { FieldTracker } from './useFieldVisibility';

const LITERAL_INPUT: TextInputProps = { autoCapitalize: 'none', autoCorrect: false };

const INPUT_PROPS: Record<DraftTextField, TextInputProps> = {
  text: { multiline: true },
  url: { ...LITERAL_INPUT, inputMode: 'url' },
  ssid: { ...LITERAL_INPUT, autoComplete: 'off', importantForAutofill: 'no' },
  password: { ...LITERAL_INPUT, autoComplete: 'off', importantForAutofill: 'no' },
  emailAddress: { ...LITERAL_INPUT, inputMode: 'email' },
  subject: {},
  body: { multiline: true },
  phoneNumber: { inputMode: 'tel' },
  message: { multiline: true },
  label: { maxLength: MAX_LABEL_LENGTH },
};

export interface DraftFieldProps {
  field: DraftTextField;
  form: DraftForm;
  tracker: FieldTracker;
}

export function DraftField({ field, form, tracker }: DraftFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const label = t(`create.fields.${field}`);
  const value = form.draft[field];
  const error = form.getVisibleError(field);
  const inputProps = INPUT_PROPS[field];
  const setValue = (text: string): void => form.updateDraft({ [field]: text });
  // The visible-password keyboard does not learn what is typed.
  const passwordProps: TextInputProps = isPasswordVisible
    ? { keyboardType: 'visible-password' }
    : { secureTextEntry: true };
  const clearButton = value !== '' && !inputProps.multiline && (
    <IconButton
      icon="close-circle"
      iconSize={20}
      color="textSecondary"
      label={t('common.clear')}
      onPress={() => setValue('')}
    />
  );

  return (
    <View
      style={styles.field}
      onLayout={(event) => tracker.trackLayout(field, event.nativeEvent.layout)}
    >
      <Text variant="label" color="textSecondary" style={styles.text}>
        {label}
      </Text>
      <Input
        {...inputProps}
        {...(field === 'password' && passwordProps)}
        aria-label={label}
        placeholder={t(
          field === 'label'
            ? `create.labelPlaceholders.${form.draft.type}`
            : `create.placeholders.${field}`,
        )}
        value={value}
        isInvalid={error !== undefined}
        onChangeText={setValue}
        onFocus={() => tracker.trackFocus(field)}
        onBlur={() => tracker.trackFocus(null)}
        trailing={
          field === 'password' ? (
            <PasswordToggle isVisible={isPasswordVisible} onChange={setIsPasswordVisible} />
          ) : (
            clearButton
          )
        }
      />
      {error && (
        <Text aria-live="polite" variant="caption" color="danger" style={styles.text}>
          {t(`errors.${error}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  text: { paddingHorizontal: SPACING.xs },
});
