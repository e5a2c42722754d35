import { useEffect, useRef, useState, type Ref } from 'react';

let lastFocusTarget: EventTarget | null = null;
document.addEventListener('focusin', ({ target }) => (lastFocusTarget = target));

// A held Enter key would press a refocused button again, and so call one patient after another.
document.addEventListener(
  'keydown',
  (event) => {
    if (event.repeat && event.key === 'Enter' && event.target instanceof HTMLButtonElement)
      event.preventDefault();
  },
  { capture: true },
);

/** Leaves the focus alone if another control has taken it. */
function restoreFocus(element: HTMLElement | null): void {
  if (document.activeElement === document.body) element?.focus({ preventScroll: true });
}

/** On unmount, focuses the button that opened a sheet. Modal loses it when a field has `autoFocus`. */
export function useOpenerFocus(): void {
  const [opener] = useState(() => document.activeElement);
  useEffect(() => {
    if (opener instanceof HTMLButtonElement) return () => restoreFocus(opener);
  }, [opener]);
}

/** A browser blurs a control that becomes disabled. This focuses it again once it is enabled. */
export function useRetainedFocus(isDisabled: boolean): Ref<HTMLElement> {
  const elementRef = useRef<HTMLElement>(null);
  useEffect(() => {
    if (!isDisabled && elementRef.current === lastFocusTarget) restoreFocus(elementRef.current);
  }, [isDisabled]);
  return elementRef;
}
