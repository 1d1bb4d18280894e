import { type Language, timeZoneSchema } from '@photo-calorie/domain';
import { getAllTimezones, getTimezone, type Timezone } from 'countries-and-timezones';
import germanCountries from 'i18n-iso-countries/langs/de.json';
import englishCountries from 'i18n-iso-countries/langs/en.json';

// Hermes has neither Intl.DisplayNames nor Intl.supportedValuesOf, so both lists are bundled.
const COUNTRY_NAMES: Record<Language, Record<string, string | string[]>> = {
  de: germanCountries.countries,
  en: englishCountries.countries,
};

const CITY_ZONE_NAME =
  /^(?:Africa|America|Antarctica|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

export interface RegionOption {
  value: string;
  label: string;
  detail?: string;
  /** Further names by which a search finds the option. */
  keywords: string[];
}

function listCountryNames(country: string, language: Language): string[] {
  return [COUNTRY_NAMES[language][country] ?? []].flat();
}

export function getCountryName(country: string, language: Language): string {
  return listCountryNames(country, language)[0] ?? country;
}

export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

function sortByLabel(options: RegionOption[], language: Language): RegionOption[] {
  const collator = new Intl.Collator(language);
  return options.sort((left, right) => collator.compare(left.label, right.label));
}

export function listCountryOptions(language: Language): RegionOption[] {
  const options = Object.keys(COUNTRY_NAMES[language]).map((country) => ({
    value: country,
    label: getCountryName(country, language),
    keywords: listCountryNames(country, language),
  }));
  return sortByLabel(options, language);
}

/** An alias counts only in another country than its target: Europe/Oslo does, Europe/Kiev not. */
function isCityZone({ name, aliasOf, countries }: Timezone): boolean {
  const targetCountry = aliasOf && getTimezone(aliasOf).countries[0];
  return CITY_ZONE_NAME.test(name) && countries[0] !== targetCountry;
}

/** Lists the cities' zones, and those of `requiredZones` whatever their names are. */
export function listTimeZoneOptions(language: Language, requiredZones: string[]): RegionOption[] {
  // The library counts every alias as deprecated.
  const options = Object.values(getAllTimezones({ deprecated: true }))
    .filter((zone) => isCityZone(zone) || requiredZones.includes(zone.name))
    .map(({ name, utcOffsetStr, countries }) => ({
      value: name,
      label: getTimeZoneCity(name),
      detail: `UTC${utcOffsetStr}`,
      keywords: countries.flatMap((country) => listCountryNames(country, language)),
    }));
  return sortByLabel(options, language);
}

/** An old phone's time zone database lacks the newest names. */
export function isSupportedTimeZone(timeZone: string): boolean {
  return timeZoneSchema.allows(timeZone);
}
