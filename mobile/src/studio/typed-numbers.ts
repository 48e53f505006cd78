import { tidyLine, withAsciiDigits, withoutInvisibles } from '@microdrama/contract';

const plain = (typed: string) => tidyLine(withAsciiDigits(withoutInvisibles(typed)));

/** A whole number in any script's digits, or NaN. */
export function parseWholeNumber(typed: string): number {
  const digits = plain(typed);
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

// Some keypads offer only a comma as the decimal mark.
const TIME =
  /^(?:(\d+) ?: ?(?=[0-5]?\d(?!\d)))?(\d+(?:[.,]\d*)?|[.,]\d+)(?: ?s(?:ec(?:ond)?s?)?)?$/i;

/** `72.5`, `72,5 s` or `1:12.5` as seconds to the millisecond, or NaN. */
export function parseSeconds(typed: string): number {
  const [, minutes = '0', seconds] = TIME.exec(plain(typed)) ?? [];
  const total = Number(minutes) * 60 + Number(seconds?.replace(',', '.'));
  return Math.round(total * 1000) / 1000;
}
