import { useDebounce } from 'use-debounce';

const DEBOUNCE_MS = 150;

/** `text` trimmed, once typing pauses. */
export function useSearchTerm(text: string): string {
  return useDebounce(text.trim(), DEBOUNCE_MS)[0];
}
