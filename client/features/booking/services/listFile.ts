import { assertListSize } from '@turnwell/domain/patient-list';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Android's file providers report a CSV or TSV file under any of these. */
const MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

/** The bytes of the file that the user picks, or null if they cancel. */
export async function pickListFile(): Promise<Uint8Array | null> {
  const asset = (await getDocumentAsync({ type: MIME_TYPES, copyToCacheDirectory: true }))
    .assets?.[0];
  if (!asset) return null;
  const cachedCopy = new File(asset.uri);
  try {
    assertListSize(cachedCopy.size);
    return await cachedCopy.bytes();
  } finally {
    // The copy holds patient data, and the device is shared.
    cachedCopy.delete();
  }
}
