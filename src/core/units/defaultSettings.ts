import type { Settings } from '../model/settings';
import type { Locale } from '../services/services';
import { METRES_PER_FOOT } from './length';

const IMPERIAL_COUNTRY_CODES = ['US', 'LR', 'MM'];
const LETTER_COUNTRY_CODES = 'US CA MX PR PH CL CO VE CR GT PA SV NI BZ'.split(' ');

export function createDefaultSettings({ countryCode }: Pick<Locale, 'countryCode'>): Settings {
  const isImperial = IMPERIAL_COUNTRY_CODES.includes(countryCode);
  return {
    companyName: '',
    units: isImperial ? 'imperial' : 'metric',
    paperSize: LETTER_COUNTRY_CODES.includes(countryCode) ? 'letter' : 'a4',
    defaultSlackPct: 10,
    boxLengthM: isImperial ? 1000 * METRES_PER_FOOT : 305,
    defaultConeLevel: 'R',
    customCableTypes: [],
  };
}
