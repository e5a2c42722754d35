import { extractDigits } from '@turnwell/domain';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { showToast } from '@/components/ui';

/** iOS reads the body after `&` and Android after `?`; a browser may be on either. */
const BODY_SEPARATOR = Platform.select({ ios: '&', android: '?', default: '?&' });

function toDialString(phone: string): string {
  return `${/^\P{Nd}*\+/u.test(phone) ? '+' : ''}${extractDigits(phone)}`;
}

export function openDialler(phone: string): void {
  openURL(`tel:${toDialString(phone)}`).catch(() =>
    showToast(`The call did not start. Dial ${phone} from a phone.`, 'warning'),
  );
}

export function openSmsComposer(phone: string, text: string): void {
  openURL(`sms:${toDialString(phone)}${BODY_SEPARATOR}body=${encodeURIComponent(text)}`).catch(() =>
    showToast('This device cannot send text messages. Use Share instead.', 'warning'),
  );
}
