import type { Paper } from '@/files/types';

const A4: Paper = { width: 595, height: 842 };
const LETTER: Paper = { width: 612, height: 792 };

/** From the Unicode CLDR's measurement data. */
const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

export function paperFor(regionCode: string | null): Paper {
  return regionCode !== null && LETTER_REGIONS.includes(regionCode) ? LETTER : A4;
}
