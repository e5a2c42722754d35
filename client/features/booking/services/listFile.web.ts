import { assertListSize } from '@turnwell/domain/patient-list';
import { getDocumentAsync } from 'expo-document-picker';

const FILE_TYPES = ['.csv', '.tsv', '.txt', 'text/*'];

/** The bytes of the file that the user picks, or null if they cancel. */
export async function pickListFile(): Promise<Uint8Array | null> {
  const asset = (await getDocumentAsync({ type: FILE_TYPES, base64: false })).assets?.[0];
  if (!asset?.file) return null;
  URL.revokeObjectURL(asset.uri);
  assertListSize(asset.file.size);
  return new Uint8Array(await asset.file.arrayBuffer());
}
