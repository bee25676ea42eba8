// Writes src/config/timeZones.json, the part of two packages' data that the time zone search needs.
// Their full data would add over a megabyte to the app.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { rawTimeZones } from '@vvo/tzdb';
import cityTimeZones from 'city-timezones';
import lodash from 'lodash';

const OUTPUT_PATH = path.join(
  import.meta.dirname,
  '../../src/config/timeZones.json',
);
const MINIMUM_CITY_POPULATION = 250000;

/** Returns "UK" for "United Kingdom", and nothing for a name of one word. */
function getInitials(countryName) {
  const initials = countryName.match(/\b[A-Z]/g).join('');
  return initials.length > 1 ? initials : null;
}

function describeTimeZone(timeZone) {
  const cities = cityTimeZones.cityMapping.filter(
    city =>
      city.iso2 === timeZone.countryCode &&
      timeZone.group.includes(city.timezone),
  );
  const largeCities = cities.filter(
    ({ pop }) => pop >= MINIMUM_CITY_POPULATION,
  );
  return {
    population: lodash.sumBy(cities, 'pop'),
    name: timeZone.name,
    country: timeZone.countryName,
    terms: lodash.uniq(
      lodash.compact([
        timeZone.alternativeName,
        ...lodash
          .sortBy(largeCities, ({ pop }) => -pop)
          .map(({ city }) => city),
        ...timeZone.mainCities,
        ...timeZone.group.map(name =>
          name.split('/').at(-1).replaceAll('_', ' '),
        ),
        timeZone.abbreviation,
        timeZone.dstAbbreviation,
        getInitials(timeZone.countryName),
        cities[0]?.iso3,
      ]),
    ),
  };
}

const lines = lodash
  .sortBy(rawTimeZones.map(describeTimeZone), ({ population }) => -population)
  .map(timeZone => JSON.stringify(lodash.omit(timeZone, 'population')));
writeFileSync(OUTPUT_PATH, `[\n${lines.join(',\n')}\n]\n`);
