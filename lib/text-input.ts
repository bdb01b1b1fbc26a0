// The code points of zero in Arabic, Persian, Devanagari, Bengali, Thai and full-width digits.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xff10];

/** Replaces the digits of other scripts with 0–9. */
export function normalizeDigits(text: string): string {
  return Array.from(text, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
  }).join('');
}

export function extractDigits(text: string): string {
  return normalizeDigits(text).replace(/\D/g, '');
}

const LETTER_REPLACEMENTS: Record<string, string> = { ß: 'ss', ı: 'i', ø: 'o', ة: 'ه', ى: 'ي' };

/** Reduces text to what a search compares: no case, accents, punctuation or extra spaces. */
export function normalizeSearchText(text: string): string {
  return normalizeDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u0640\u064b-\u065f.'’]/g, '')
    .replace(/[ßıøةى]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/[\s\-–,&()?!¿¡؟،]+/g, ' ')
    .trim();
}
