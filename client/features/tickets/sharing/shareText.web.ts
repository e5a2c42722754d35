import { setStringAsync } from 'expo-clipboard';

/** Opens the share sheet, or copies `text` where there is none, as on plain HTTP. */
export async function shareText(text: string): Promise<{ isCopied: boolean }> {
  if (!navigator.share) return { isCopied: await setStringAsync(text) };
  await navigator.share({ text }).catch((error: DOMException) => {
    if (error.name !== 'AbortError') throw error;
  });
  return { isCopied: false };
}
