import type { RawTimeZone } from '@vvo/tzdb';

export interface TimezoneOption {
  name: string;
  /** Other IANA names with the same rules, obsolete spellings included. */
  aliases: string[];
  country: string;
  cities: string;
  searchText: string;
}

/** Lower case without diacritics, with one space before each word. */
function normalizeSearchText(text: string): string {
  return ` ${text}`
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .toLowerCase();
}

export function toTimezoneOption(zone: RawTimeZone): TimezoneOption {
  const { name, group, countryName, mainCities, alternativeName, abbreviation } = zone;
  return {
    name,
    aliases: group,
    country: countryName,
    cities: mainCities.join(', '),
    searchText: normalizeSearchText(
      [countryName, ...mainCities, name, alternativeName, abbreviation, ...group].join(' '),
    ),
  };
}

/** The options in which every word of `search` starts a word, country and city matches first. */
export function searchTimezones(options: TimezoneOption[], search: string): TimezoneOption[] {
  const prefixes = normalizeSearchText(search).match(/ \S+/g);
  if (!prefixes) return [];
  const getMatchIndex = ({ searchText }: TimezoneOption): number => searchText.indexOf(prefixes[0]);
  return options
    .filter(({ searchText }) => prefixes.every((prefix) => searchText.includes(prefix)))
    .sort((left, right) => getMatchIndex(left) - getMatchIndex(right));
}

/**
 * Devices report obsolete names such as Asia/Calcutta, which PostgreSQL does not know on systems
 * without the legacy timezone files. A name that no option lists is returned unchanged.
 */
export function resolveTimezoneAlias(options: TimezoneOption[], timezone: string): string {
  const option =
    options.find(({ name }) => name === timezone) ??
    options.find(({ aliases }) => aliases.includes(timezone));
  return option?.name ?? timezone;
}
