import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useDevice } from '@/device';
import { formatRelativeDate } from '@/lib/calendarDate';
import { capitalizeText } from '@/lib/text';
import { createStyles } from '@/theme';

interface DateButtonProps {
  value: string;
  today: string;
  isInvalid: boolean;
  onChange: (date: string) => void;
}

export function DateButton({ value, today, isInvalid, onChange }: DateButtonProps) {
  const styles = useStyles();
  const { DatePicker } = useDevice();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText = capitalizeText(formatRelativeDate(value, today));

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function selectDate(date: string) {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <>
      <Touchable
        aria-label={`Date: ${dateText}`}
        onPress={openPicker}
        style={[styles.button, isInvalid && styles.invalid]}
      >
        <Icon name="calendar-blank-outline" size={20} color="textTertiary" />
        <Text style={styles.date}>{dateText}</Text>
      </Touchable>
      {isPickerOpen && (
        <DatePicker
          value={value}
          maximumDate={today}
          onSelect={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  button: {
    minHeight: 50,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  date: { flexShrink: 1 },
}));
