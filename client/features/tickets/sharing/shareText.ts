import { Share } from 'react-native';

export async function shareText(message: string): Promise<{ isCopied: boolean }> {
  await Share.share({ message });
  return { isCopied: false };
}
