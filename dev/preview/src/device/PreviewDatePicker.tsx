import { useState } from 'react';

import type { DatePickerProps } from '@/device';

import { SystemDialog } from './SystemDialog';

export function PreviewDatePicker({ value, maximumDate, onSelect, onDismiss }: DatePickerProps) {
  const [date, setDate] = useState(value);

  return (
    <SystemDialog
      role="dialog"
      title="Choose a day"
      confirmLabel="Done"
      onConfirm={() => onSelect(date)}
      onCancel={onDismiss}
    >
      <input
        type="date"
        aria-label="Day"
        required
        max={maximumDate}
        value={date}
        onChange={(event) => setDate(event.target.value)}
      />
    </SystemDialog>
  );
}
