/** Code points of the digit zero in ASCII, Arabic, Persian, Devanagari and full-width text. */
const ZERO_CODE_POINTS = [0x30, 0x660, 0x6f0, 0x966, 0xff10];

/** Rewrites the digits that patients' and staff keyboards produce as ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(/[^\P{Nd}0-9]/gu, (digit) => {
    const offsets = ZERO_CODE_POINTS.map((zero) => digit.charCodeAt(0) - zero);
    return String(offsets.find((offset) => offset >= 0 && offset <= 9) ?? digit);
  });
}

export function extractDigits(text: string): string {
  return normalizeDigits(text).replace(/\D/g, '');
}

/**
 * Whether `text` holds only digits and phone punctuation. Format characters are accepted because
 * contact and chat apps wrap copied numbers in direction marks.
 */
export function isPhoneText(text: string): boolean {
  return /^[\d+\s.()\p{Pd}\p{Cf}]+$/u.test(normalizeDigits(text));
}
