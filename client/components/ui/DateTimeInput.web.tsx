import type { ReactNode } from 'react';
import { WEB_FONT_FAMILY } from '@/constants/tokens';
import type { DateTimeInputProps } from './DateTimeInput.types';
import { useInputStyles } from './Field';

export function DateTimeInput({ label, mode, value, onChange }: DateTimeInputProps): ReactNode {
  return (
    <input
      aria-label={label}
      type={mode}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{
        ...useInputStyles().input,
        boxSizing: 'border-box',
        width: '100%',
        minWidth: 0,
        fontFamily: WEB_FONT_FAMILY,
      }}
    />
  );
}
