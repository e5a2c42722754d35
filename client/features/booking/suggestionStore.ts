import { create } from 'zustand';

/**
 * The one field that shows suggestions. It changes on focus and not on blur, because a browser
 * blurs the field before a click on a suggestion arrives.
 */
export const useSuggestionStore = create<{ fieldId: string | null }>(() => ({ fieldId: null }));

export function openSuggestions(fieldId: string): void {
  useSuggestionStore.setState({ fieldId });
}

export function closeSuggestions(): void {
  useSuggestionStore.setState({ fieldId: null });
}
