import { DEFAULT_SETTINGS, NORTH_AMERICAN_VEHICLES } from '@/data/defaults';
import { currencyCodeSchema } from '@/types/primitives';
import type { DeviceLocale } from '@/types/services';
import type { Settings } from '@/types/settings';

/** The regions whose paper size is US Letter in the Unicode CLDR. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** Returns the settings of a fresh install on a device with `locale`. */
export function createDefaultSettings({ currencyCode, regionCode }: DeviceLocale): Settings {
  return {
    ...DEFAULT_SETTINGS,
    currency: currencyCodeSchema.safeParse(currencyCode).data ?? DEFAULT_SETTINGS.currency,
    paperSize: regionCode && LETTER_REGION_CODES.includes(regionCode) ? 'letter' : 'a4',
    vehicles:
      regionCode === 'US' || regionCode === 'CA'
        ? NORTH_AMERICAN_VEHICLES
        : DEFAULT_SETTINGS.vehicles,
  };
}
