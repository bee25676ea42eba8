import deburr from 'lodash/deburr';
import once from 'lodash/once';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import TIME_ZONES from '../../config/timeZones.json';
import { formatTimeZone } from '../format/dateFormats';

/** Returns the words of `text` in lower case, without accents or periods, each after a space. */
function normalizeText(text) {
  const words = deburr(text)
    .toLowerCase()
    .replaceAll('.', '')
    .split(/[\s_/-]+/);
  return ` ${words.filter(Boolean).join(' ')}`;
}

const listSearchTerms = once(() =>
  TIME_ZONES.flatMap(({ name, country, terms }) =>
    [country, ...terms, name].map(term => ({
      timeZone: name,
      place:
        term === country || term === name ? country : `${term}, ${country}`,
      text: normalizeText(term),
    })),
  ),
);

/**
 * Lists `{timeZone, place}` for the zones that have a country, city or name with a word that begins
 * with `query`: exact matches first, then by population. `place` names the match. A blank query
 * lists `firstTimeZones`, then all others by name.
 */
export function searchTimeZones(query, firstTimeZones) {
  const normalizedQuery = normalizeText(query);
  if (normalizedQuery === ' ') {
    const names = TIME_ZONES.map(({ name }) => name);
    return uniq([...firstTimeZones, ...sortBy(names, formatTimeZone)]).map(
      timeZone => ({
        timeZone,
        place: TIME_ZONES.find(({ name }) => name === timeZone)?.country,
      }),
    );
  }
  const matches = listSearchTerms().filter(({ text }) =>
    text.includes(normalizedQuery),
  );
  return uniqBy(
    sortBy(matches, ({ text }) => text !== normalizedQuery),
    'timeZone',
  );
}
