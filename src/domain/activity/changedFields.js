import isEqual from 'lodash/isEqual';

/**
 * Returns whether `event` is an update that changed the field `name`.
 * @param {import('../../api/schema').components['schemas']['ActivityEvent']} event
 */
export function hasChangedField({ formerValues, newValues }, name) {
  return (
    Boolean(formerValues) &&
    !isEqual(formerValues[name] ?? null, newValues[name] ?? null)
  );
}
