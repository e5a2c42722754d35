import type { ReactNode } from 'react';

/** Only browsers scan a field's neighbours on each keystroke; see the web implementation. */
export function AutofillScope({ children }: { children: ReactNode }): ReactNode {
  return children;
}
