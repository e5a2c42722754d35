import { SECOND_MS } from '@turnwell/domain';
import { useDebounce } from 'use-debounce';

/** True for a second after `id` changes, so that a double tap cannot act on its successor. */
export function useHasJustChanged(id: string | null | undefined): boolean {
  return useDebounce(id, SECOND_MS)[0] !== id;
}
