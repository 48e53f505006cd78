import { countGraphemes } from 'unicode-segmenter/grapheme';

// One character can carry any number of combining marks, so its size is capped too.
const MAX_UNITS_PER_CHARACTER = 32;

// The zero of each Indian script's digits, then Arabic, Urdu and full-width.
const ZEROS = [0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0x660, 0x6f0, 0xff10];

export const characterCount = (text: string): number => countGraphemes(text);

export const fitsLength = (text: string, max: number): boolean =>
  text.length <= max * MAX_UNITS_PER_CHARACTER && characterCount(text) <= max;

/** NUL and half of a surrogate pair cannot be stored as text. */
export const isStorable = (text: string): boolean => !text.includes('\0') && !/\p{Cs}/u.test(text);

export const withoutInvisibles = (text: string): string => text.replace(/\p{Cf}/gu, '');

export const withAsciiDigits = (text: string): string =>
  text.replace(/\p{Nd}/gu, (digit) => {
    const point = digit.charCodeAt(0);
    const zero = ZEROS.find((candidate) => point >= candidate && point < candidate + 10);
    return zero === undefined ? digit : String(point - zero);
  });

/** Digits as people type or paste them, with spacing and punctuation removed. */
export const compactDigits = (text: string): string =>
  withAsciiDigits(withoutInvisibles(text)).replace(/[\s().\p{Pd}]/gu, '');

/** Trimmed text, or '' when nothing in it can be seen. Joiners inside it stay: Hindi needs them. */
export const tidyText = (text: string): string =>
  withoutInvisibles(text).trim() === '' ? '' : text.replace(/\r\n?/g, '\n').trim();

export const tidyLine = (text: string): string => tidyText(text).replace(/\s+/g, ' ');
