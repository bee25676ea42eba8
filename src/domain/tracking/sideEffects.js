import isNil from 'lodash/isNil';
import { SIDE_EFFECT_KINDS } from '../../config/labels';
import { isFeverEntry } from './fever';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/**
 * The fields that make a side effect a plain temperature reading. As with any entry of this kind,
 * its `temperatureC` decides whether it is a fever.
 */
export const TEMPERATURE_READING_FIELDS = { kind: 'fever', severity: null };

/**
 * Returns whether `sideEffect` was entered with the temperature form.
 * @param {Schemas['SideEffect']} sideEffect
 */
export function isTemperatureReading(sideEffect) {
  return isNil(sideEffect.severity);
}

/**
 * Returns the label of the entry's kind, or "Temperature" for kind fever below the threshold.
 * @param {Schemas['SideEffect']} sideEffect
 */
export function getSideEffectLabel(sideEffect, feverThresholdC) {
  const { kind } = sideEffect;
  return kind === 'fever' && !isFeverEntry(sideEffect, feverThresholdC)
    ? 'Temperature'
    : SIDE_EFFECT_KINDS[kind].label;
}

/**
 * Returns `[{kind, entries}]`, the most frequent kind first. Kind fever follows the fever rule, so
 * vomiting with a high temperature is in two groups, and a reading below the threshold in none.
 * @param {Schemas['SideEffect'][]} sideEffects
 */
export function groupSideEffectsByKind(sideEffects, feverThresholdC) {
  return Object.keys(SIDE_EFFECT_KINDS)
    .map(kind => ({
      kind,
      entries: sideEffects.filter(entry =>
        kind === 'fever'
          ? isFeverEntry(entry, feverThresholdC)
          : entry.kind === kind,
      ),
    }))
    .filter(({ entries }) => entries.length > 0)
    .sort((first, second) => second.entries.length - first.entries.length);
}
