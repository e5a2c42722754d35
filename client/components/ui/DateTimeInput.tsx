import DateTimePicker from '@react-native-community/datetimepicker';
import { formatDate } from '@turnwell/domain';
import { useCallback, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DateTimeInputProps } from './DateTimeInput.types';
import { useInputStyles } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';

const REFERENCE_DATE = '2000-01-01';

/** The picker works in UTC, so the phone's timezone cannot shift a clinic's date or time. */
export function DateTimeInput({ label, mode, value, onChange }: DateTimeInputProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';
  const text = isDate ? formatDate(value, 'withYear') : value;

  // Android reopens its dialog whenever a handler's identity changes.
  const closePicker = useCallback(() => setIsOpen(false), []);
  const handleValueChange = useCallback(
    (_event: unknown, picked: Date) => {
      if (Platform.OS === 'android') closePicker();
      onChange(isDate ? picked.toISOString().slice(0, 10) : picked.toISOString().slice(11, 16));
    },
    [closePicker, isDate, onChange],
  );
  const picker = (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      is24Hour
      timeZoneName="UTC"
      value={new Date(isDate ? `${value}T12:00Z` : `${REFERENCE_DATE}T${value}Z`)}
      onValueChange={handleValueChange}
      onDismiss={closePicker}
    />
  );

  const inputStyles = useInputStyles();
  // iOS draws a compact control with its own popover; Android has only a dialog.
  if (Platform.OS === 'ios') return picker;
  return (
    <Touchable
      aria-label={`${label}, ${text}`}
      style={inputStyles.input}
      onPress={() => setIsOpen(true)}
    >
      <Text>{text}</Text>
      {isOpen && picker}
    </Touchable>
  );
}
