import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { CONTROL_HEIGHT, RADII, SPACING } from '../constants/dimensions';
import { TEXT_VARIANTS } from '../constants/typography';
import { useColors } from '../hooks/useColors';
import { useSurfaceStyle } from '../hooks/useSurfaceStyle';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
}

/** An outlined text input. Its border shows focus and errors. */
export function Input({
  leading,
  trailing,
  isInvalid,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        useSurfaceStyle(),
        styles.container,
        isFocused && { borderColor: colors.accentText },
        isInvalid && { borderColor: colors.danger },
        containerStyle,
      ]}
    >
      {leading}
      <TextInput
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accentText}
        underlineColorAndroid="transparent"
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text },
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.input,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
  multiline: { minHeight: 96, maxHeight: 180, textAlignVertical: 'top' },
});
