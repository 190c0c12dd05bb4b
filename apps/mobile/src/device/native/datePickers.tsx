import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { useEffect, useEffectEvent, useState } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui';
import { parseCalendarDate, toCalendarDate } from '@/lib/calendarDate';
import { createStyles, useTheme } from '@/theme';

import type { DatePickerProps } from '../types';

/** Opens the system dialog once; the library's component would reset it on every render. */
export function AndroidDatePicker({ value, maximumDate, onSelect, onDismiss }: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseCalendarDate(value),
      maximumDate: endOfDay(parseCalendarDate(maximumDate)),
      onValueChange: (_event, date) => onSelect(toCalendarDate(date)),
      onDismiss,
      onError: onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

/** The calendar also reports a change of month as a new value, so Done makes the selection. */
export function IosDatePicker({ value, maximumDate, onSelect, onDismiss }: DatePickerProps) {
  const styles = useStyles();
  const { colors, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View style={styles.backdrop}>
        <Pressable
          role="button"
          aria-label="Cancel"
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.md }]}>
          <DateTimePicker
            mode="date"
            display="inline"
            accentColor={colors.accent}
            value={parseCalendarDate(selectedDate)}
            maximumDate={endOfDay(parseCalendarDate(maximumDate))}
            onValueChange={(_event, date) => setSelectedDate(toCalendarDate(date))}
            style={styles.calendar}
          />
          <Button label="Done" onPress={() => onSelect(selectedDate)} style={styles.button} />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    paddingTop: spacing.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  calendar: { alignSelf: 'center' },
  button: { marginHorizontal: spacing.screen },
}));
