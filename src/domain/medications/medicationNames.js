import { distance } from 'fastest-levenshtein';
import deburr from 'lodash/deburr';
import memoize from 'lodash/memoize';
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import upperFirst from 'lodash/upperFirst';
import MEDICATION_NAMES from '../../config/medicationNames.json';

// The name list has not been checked against a drug database. It only suggests spellings and
// triggers confirmations; it never changes what a user typed.

const MINIMUM_QUERY_LENGTH = 2;
const SUGGESTION_COUNT = 4;
// Only words of five letters or more are compared by edit distance.
const LONG_WORD_PATTERN = /[a-z\u00c0-\u024f]{5,}/gi;
const TWO_EDIT_WORD_LENGTH = 8;

/** Returns lowercase words and numbers separated by single spaces, without accents or punctuation. */
const normalizeName = memoize(name =>
  deburr(name)
    .toLowerCase()
    .replace(/\d+/g, ' $& ')
    .replace(/[\s!-/:-@[-`{-~®™]+/g, ' ')
    .trim(),
);

const TERMS = MEDICATION_NAMES.flatMap(({ name, aliases }) =>
  [name, ...aliases].map(spelling => ({
    genericName: name,
    alias: spelling === name ? null : spelling,
    // A parenthesis qualifies an alias, as in "Benadryl (US)", and is not part of it.
    text: normalizeName(spelling.replace(/\(.*\)/, '')),
  })),
);

const KNOWN_WORDS = uniq(
  TERMS.flatMap(term => term.text.match(LONG_WORD_PATTERN) ?? []),
);

function hasWords(text, words) {
  return ` ${text} `.includes(` ${words} `);
}

/** Lists the generic names that `name` mentions. A term contained in a longer match is excluded. */
const listExactGenericNames = memoize(name => {
  const text = normalizeName(name);
  const terms = TERMS.filter(term => hasWords(text, term.text));
  const isContained = term =>
    terms.some(
      other => other.text !== term.text && hasWords(other.text, term.text),
    );
  return terms.filter(term => !isContained(term)).map(term => term.genericName);
});

/** Lists the known words nearest to `word`: within one edit, or two for a long word. */
function listNearestWords(word) {
  const text = normalizeName(word);
  const distances = KNOWN_WORDS.map(knownWord => distance(text, knownWord));
  const limit = text.length < TWO_EDIT_WORD_LENGTH ? 1 : 2;
  const nearestDistance = Math.min(min(distances), limit);
  return KNOWN_WORDS.filter((_, index) => distances[index] === nearestDistance);
}

/** Lists `name` with one word respelled so that it mentions a drug, if it mentions none as typed. */
export const listRespelledNames = memoize(name => {
  if (listExactGenericNames(name).length > 0) {
    return [];
  }
  return (name.match(LONG_WORD_PATTERN) ?? [])
    .flatMap(word =>
      listNearestWords(word).map(knownWord =>
        upperFirst(name.trim().replace(word, knownWord)),
      ),
    )
    .filter(respelledName => listExactGenericNames(respelledName).length > 0)
    .slice(0, SUGGESTION_COUNT);
});

/** Lists the generic names that `name` mentions, also in a near spelling. */
const listGenericNames = memoize(name =>
  [name, ...listRespelledNames(name)].flatMap(spelling =>
    listExactGenericNames(spelling),
  ),
);

/** Returns whether two names are equal or mention the same drug, such as "6-MP" and "Purixan 20 mg/mL". */
export function isSameMedicationName(name, otherName) {
  const otherGenericNames = listGenericNames(otherName);
  return (
    normalizeName(name) === normalizeName(otherName) ||
    listGenericNames(name).some(generic => otherGenericNames.includes(generic))
  );
}

/** Returns whether two doses or logs are of one medication, or of two medications of the same drug. */
export function isSameDrug(dose, otherDose) {
  return (
    dose.medicationId === otherDose.medicationId ||
    isSameMedicationName(dose.medicationName, otherDose.medicationName)
  );
}

/** Returns whether `name` mentions methotrexate or one of its aliases. */
export function isMethotrexate(name) {
  return listGenericNames(name).includes('methotrexate');
}

/**
 * Lists up to four `{name, alias}` whose generic name or alias has a word that starts with `query`.
 * `alias` is null when the generic name matches. Without any, it lists the near spellings.
 */
export function suggestMedicationNames(query) {
  const text = normalizeName(query);
  if (text.length < MINIMUM_QUERY_LENGTH) {
    return [];
  }
  const matches = sortBy(
    TERMS.filter(term => ` ${term.text}`.includes(` ${text}`)),
    [term => !term.text.startsWith(text), term => term.alias !== null],
  );
  if (matches.length === 0) {
    return listRespelledNames(query).map(name => ({ name, alias: null }));
  }
  return uniqBy(matches, 'genericName')
    .slice(0, SUGGESTION_COUNT)
    .map(term => ({ name: upperFirst(term.genericName), alias: term.alias }));
}
