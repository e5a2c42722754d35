import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { useSessionStore } from '@/shared/session/sessionStore';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function deleteExports(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

// The receiving app can read the file after the share sheet closes, so it stays until sign-out.
useSessionStore.subscribe((session, previous) => {
  if (previous.sessionToken && session.sessionToken !== previous.sessionToken) deleteExports();
});

export async function saveCsvFile(fileName: string, content: ArrayBuffer): Promise<void> {
  deleteExports();
  const file = new File(getExportDirectory(), fileName);
  file.create({ intermediates: true });
  file.write(new Uint8Array(content));
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
