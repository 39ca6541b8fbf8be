import { withoutDirectionMarks } from '@/i18n/bidi';

type TypedNumber = { value: number; unit: string } | { problem: 'notNumber' | 'ambiguous' };

/** The zero of each script's digits: Arabic, Persian, Devanagari, full-width. */
const ZEROS = [0x0660, 0x06f0, 0x0966, 0xff10];
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\uff10-\uff19]/g;
const FULL_WIDTH = /[\uff01-\uff5e]/g;

// Turkish puts the percent sign first.
const NUMBER_WITH_UNIT = /^(%?)\s*([+-]?)(\d[\d.,\u066b\u066c\s]*|[.,\u066b]\d+)(\D*)$/;
const DECIMAL = /^\d*[.,\u066b]?\d*$/;
/** "1,000" is one in Berlin and a thousand in London. */
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;

function toAscii(text: string): string {
  return withoutDirectionMarks(text)
    .replace(OTHER_DIGITS, (digit) => {
      const code = digit.charCodeAt(0);
      return String(code - Math.max(...ZEROS.filter((zero) => zero <= code)));
    })
    .replace(FULL_WIDTH, (letter) => String.fromCharCode(letter.charCodeAt(0) - 0xfee0))
    .replace(/\u066a/g, '%')
    .replace(/\u060c/g, ',')
    .replace(/\u3002/g, '.')
    .replace(/\u2212/g, '-');
}

export const plainUnit = (unit: string) => toAscii(unit).replace(/\s/g, '').toLowerCase();

/** Reads a number as people type it, in any of the app's languages. Whatever follows it is its unit, in lower case. */
export function readTypedNumber(text: string): TypedNumber {
  const [, prefix = '', sign = '', spaced, suffix = ''] = NUMBER_WITH_UNIT.exec(toAscii(text).trim()) ?? [];
  if (spaced === undefined) return { problem: 'notNumber' };
  const digits = spaced.trim();
  if (!DECIMAL.test(digits) || THOUSANDS_OR_DECIMALS.test(digits)) return { problem: 'ambiguous' };

  return {
    value: Number(sign + digits.replace(/[,\u066b]/, '.')),
    unit: plainUnit(prefix + suffix),
  };
}
