import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_LABEL_LENGTH } from '../constants/codes';
import { CONTROL_HEIGHT, SPACING } from '../constants/dimensions';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface EditableTitleProps {
  value: string;
  /** Shown while `value` is empty. */
  placeholder: string;
  editLabel: string;
  /** Returns whether the value was saved. The input stays open when it was not. */
  onSave: (value: string) => boolean;
}

export function EditableTitle({
  value,
  placeholder,
  editLabel,
  onSave,
}: EditableTitleProps): ReactNode {
  const { t } = useTranslation();
  const [editedValue, setEditedValue] = useState<string | null>(null);

  function finishEditing(): void {
    if (editedValue === null || editedValue === value || onSave(editedValue)) {
      setEditedValue(null);
    }
  }

  // Back and Home unmount the input without a blur event.
  const handleUnmount = useEffectEvent(finishEditing);
  useEffect(() => () => handleUnmount(), []);

  if (editedValue !== null) {
    return (
      <Input
        autoFocus
        selectTextOnFocus
        aria-label={editLabel}
        enterKeyHint="done"
        maxLength={MAX_LABEL_LENGTH}
        placeholder={placeholder}
        value={editedValue}
        onChangeText={setEditedValue}
        onSubmitEditing={finishEditing}
        onBlur={finishEditing}
        trailing={
          <IconButton
            icon="check"
            color="accentText"
            label={t('common.saveName')}
            onPress={finishEditing}
          />
        }
      />
    );
  }
  return (
    <Touchable
      aria-label={editLabel}
      accessibilityHint={value || placeholder}
      onPress={() => setEditedValue(value)}
      style={styles.button}
    >
      <Text variant="headline" isCentered numberOfLines={2} style={styles.title}>
        {value || placeholder}
      </Text>
      <Icon name="pencil-outline" size={20} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  title: { flexShrink: 1 },
});
