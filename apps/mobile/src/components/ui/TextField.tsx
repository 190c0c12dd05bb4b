import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { countCharacters } from '@/lib/text';
import { createStyles, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { InlineError } from './InlineError';
import { MAX_FONT_SCALE, Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  icon?: IconName;
  hint?: string;
  error?: string | null;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  hint,
  error,
  characterLimit,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(props.value ?? '');

  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label" color="textTertiary">
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <View style={styles.inputRow}>
          {icon && <Icon name={icon} size={20} color="textTertiary" style={styles.icon} />}
          <TextInput
            aria-label={label}
            accessibilityHint={error ?? hint}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            keyboardAppearance={scheme}
            placeholderTextColor={colors.textTertiary}
            cursorColor={colors.accent}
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
              icon && styles.inputAfterIcon,
              props.multiline && styles.multiline,
              style,
            ]}
            {...props}
          />
          {trailing}
        </View>
        {characterLimit !== undefined && (
          <Text
            variant="caption"
            color={characterCount > characterLimit ? 'danger' : 'textTertiary'}
            align="right"
            style={styles.counter}
          >
            {characterCount}/{characterLimit}
          </Text>
        )}
      </View>
      <InlineError message={error} />
      {!error && hint !== undefined && (
        <Text variant="caption" color="textTertiary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing, typography }) => ({
  container: { gap: spacing.sm },
  box: {
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.textSecondary },
  invalid: { borderColor: colors.danger },
  inputRow: { flexDirection: 'row', alignItems: 'center' },
  icon: { marginLeft: 14 },
  // No `lineHeight`: it shifts the text of a single-line input on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
  },
  inputAfterIcon: { paddingLeft: spacing.sm },
  multiline: {
    minHeight: 72,
    maxHeight: 180,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  counter: { paddingHorizontal: 14, paddingBottom: spacing.sm },
}));
