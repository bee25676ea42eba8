import deburr from 'lodash/deburr';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { TIME_ZONE_ALIASES } from '../../config/timeZoneAliases';
import { TIME_ZONE_NAMES } from '../../config/timeZoneNames';
import { formatTimeZone } from '../format/dateFormats';

function normalizeText(text) {
  return deburr(text).toLowerCase().replaceAll('_', ' ').trim();
}

function getSearchText(timeZone) {
  const aliases = TIME_ZONE_ALIASES.find(names => names.includes(timeZone));
  return normalizeText((aliases ?? [timeZone]).join(' '));
}

/** Lists the zones whose name or alias contains `query`: `firstTimeZones`, then the rest by city. */
export function searchTimeZones(query, firstTimeZones) {
  const normalizedQuery = normalizeText(query);
  return uniq([
    ...firstTimeZones,
    ...sortBy(TIME_ZONE_NAMES, formatTimeZone),
  ]).filter(timeZone => getSearchText(timeZone).includes(normalizedQuery));
}
