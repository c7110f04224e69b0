export const MAX_NAME_LENGTH = 40;

/** Maps full-width digits and punctuation to ASCII, and trims. */
export function normalizeTypedText(text: string): string {
  return text.normalize('NFKC').trim();
}

/** NaN unless `text` consists of digits only. */
export function parseWholeNumber(text: string): number {
  const digits = normalizeTypedText(text);
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** Names the cause for a `text` that parseWholeNumber rejects. */
export function explainInvalidNumber(text: string): string {
  const normalizedText = normalizeTypedText(text);
  if (normalizedText === '') {
    return 'Enter a number';
  }
  if (/^[-−–]/.test(normalizedText)) {
    return 'Enter a positive number';
  }
  if (/^\d*[.,]\d*$/.test(normalizedText)) {
    return 'Enter a whole number, without decimals';
  }
  if (/^\d+:\d+$/.test(normalizedText)) {
    return 'Enter one number, not minutes and seconds: 120 for 2:00';
  }
  return 'Use digits only';
}

/** Trims, and joins the words with single spaces. */
export function normalizeName(text: string): string {
  return text.normalize('NFC').trim().replace(/\s+/g, ' ');
}

/** Counts code points, so that a character outside the BMP counts once. */
export function getNameLength(name: string): number {
  return Array.from(name).length;
}

export function truncateName(name: string, length = MAX_NAME_LENGTH): string {
  return Array.from(name).slice(0, length).join('').trim();
}

/** Equal for names that differ only in case or Unicode normalisation. */
export function getNameKey(name: string): string {
  // Upper case first, so that "ß" and "ss" compare equal.
  return normalizeName(name).normalize('NFKC').toUpperCase().toLowerCase();
}
