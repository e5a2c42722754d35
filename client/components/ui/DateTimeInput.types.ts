export interface DateTimeInputProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. Empty while a browser's input is incomplete. */
  value: string;
  onChange: (value: string) => void;
}
