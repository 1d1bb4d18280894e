import { type Language, timeZoneSchema } from '@photo-calorie/domain';
import { getAllTimezones } from 'countries-and-timezones';
import germanCountries from 'i18n-iso-countries/langs/de.json';
import englishCountries from 'i18n-iso-countries/langs/en.json';

// Hermes has neither Intl.DisplayNames nor Intl.supportedValuesOf, so both lists are bundled.
const COUNTRY_NAMES: Record<Language, Record<string, string | string[]>> = {
  de: germanCountries.countries,
  en: englishCountries.countries,
};

export interface RegionOption {
  value: string;
  label: string;
}

export function getCountryName(country: string, language: Language): string {
  return [COUNTRY_NAMES[language][country]].flat()[0] ?? country;
}

export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}

export function listCountryOptions(language: Language): RegionOption[] {
  const collator = new Intl.Collator(language);
  return Object.keys(COUNTRY_NAMES[language])
    .map((value) => ({ value, label: getCountryName(value, language) }))
    .sort((left, right) => collator.compare(left.label, right.label));
}

export function listTimeZoneOptions(): RegionOption[] {
  // Many familiar names, such as Europe/Amsterdam, are aliases that count as deprecated.
  return Object.keys(getAllTimezones({ deprecated: true }))
    .sort()
    .map((value) => ({ value, label: formatTimeZone(value) }));
}

/** An old phone's time zone database lacks the newest names. */
export function isSupportedTimeZone(timeZone: string): boolean {
  return timeZoneSchema.allows(timeZone);
}
