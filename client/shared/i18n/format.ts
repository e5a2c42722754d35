import type { Language } from '@turnwell/domain';
import { getLocale } from './locale';

/** A bare designation such as "4", "12B", "B-2" or "C". */
const ROOM_DESIGNATION = /^([A-Z]|[A-Z]?-?\p{Nd}[\p{Nd}./-]*[A-Z]?)$/iu;

/** A `YYYY-MM-DD` date as patients read it. Digits are Latin, like those of tokens and times. */
export function formatLocalizedDate(date: string, language: Language): string {
  const localeTag = language === 'en' ? 'en-GB' : language;
  return new Intl.DateTimeFormat(`${localeTag}-u-ca-gregory-nu-latn`, {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  }).format(new Date(date));
}

/** Prefixes a bare designation with "Room", so that it cannot be mistaken for a token. */
export function formatRoom(room: string, language: Language): string {
  return ROOM_DESIGNATION.test(room) ? getLocale(language).t('room', { room }) : room;
}
