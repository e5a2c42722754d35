import { setStringAsync } from 'expo-clipboard';

/**
 * On plain HTTP, expo-clipboard copies the selection of a temporary field. An open Sheet takes the
 * focus back from that field, so `text` is also supplied through the copy event.
 */
function copyText(text: string): Promise<boolean> {
  const handleCopy = (event: ClipboardEvent): void => {
    event.clipboardData?.setData('text/plain', text);
    event.preventDefault();
  };
  document.addEventListener('copy', handleCopy);
  return setStringAsync(text).finally(() => document.removeEventListener('copy', handleCopy));
}

/** Opens the share sheet, or copies `text` where there is none, as on plain HTTP. */
export async function shareText(text: string): Promise<{ isCopied: boolean }> {
  if (!navigator.share) return { isCopied: await copyText(text) };
  await navigator.share({ text }).catch((error: DOMException) => {
    if (error.name !== 'AbortError') throw error;
  });
  return { isCopied: false };
}
