import { MINUTE_MS } from '@turnwell/domain';

export async function saveCsvFile(fileName: string, content: ArrayBuffer): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  // Safari reads the URL only after its download prompt is answered.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}
