import type { ReactNode } from 'react';

/**
 * On each keystroke, Chromium's autofill scans every input of the same form, or of the whole page
 * if there is no form. A form element limits that scan to `children`.
 */
export function AutofillScope({ children }: { children: ReactNode }): ReactNode {
  return (
    <form autoComplete="off" onSubmit={(event) => event.preventDefault()}>
      {children}
    </form>
  );
}
