import { TextInput, View } from 'react-native';

import { Text } from '@/components/ui';
import { createStyles, useTheme } from '@/theme';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** Draws a cell per digit under one text input, so that paste and autofill work as usual. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps) {
  const styles = useStyles();
  const { scheme } = useTheme();
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              isInvalid && styles.invalid,
              index === code.length && styles.active,
            ]}
          >
            <Text variant="count">{code.charAt(index)}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="6-digit code"
        value={code}
        // `maxLength` would truncate a pasted "123 456" before its space is removed.
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        autoFocus
        autoComplete="one-time-code"
        keyboardAppearance={scheme}
        keyboardType="number-pad"
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  active: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is 0.01 or less. The opacity also hides the caret;
  // `caretHidden` would disable Android's Paste menu.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: colors.surface },
}));
