import { printAsync } from 'expo-print';
import { showToast } from '@/components/ui';

/** iOS rejects with this code when the user closes the print dialog. */
const CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

export function printHtml(html: string): void {
  printAsync({ html }).catch(({ code }: { code?: string }) => {
    if (code !== CANCELLATION_CODE)
      showToast('Could not print. Check the printer, then try again.', 'danger');
  });
}
