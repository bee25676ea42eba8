import { expect, test } from 'vitest';
import { changeAllergies } from '../src/domain/allergies.js';
import { listUnansweredDuplicates } from '../src/domain/duplicateDoses.js';
import { isFever } from '../src/domain/fever.js';
import { findScheduleCollision } from '../src/domain/scheduleCollisions.js';
import { RECORD_TYPES } from '../src/schemas/records/index.js';
import { readRuleCases } from './support/validationCases.js';

test.each(readRuleCases('fever'))('isFever: $title', feverCase => {
  expect(isFever(feverCase, feverCase.feverThresholdC)).toBe(feverCase.isFever);
});

test.each(readRuleCases('duplicateDoses'))(
  'listUnansweredDuplicates: $title',
  ({ givenLogs, isUnanswered }) => {
    expect(listUnansweredDuplicates(givenLogs).length > 0).toBe(isUnanswered);
  },
);

test.each(readRuleCases('allergies'))(
  'changeAllergies: $title',
  ({ allergies, changes, expectedAllergies }) => {
    expect(changeAllergies(allergies, changes)).toEqual(expectedAllergies);
  },
);

test.each(readRuleCases('scheduleCollisions'))(
  'findScheduleCollision: $title',
  ({ schedules, collision }) => {
    expect(findScheduleCollision(schedules)).toEqual(collision);
  },
);

test.each(Object.keys(RECORD_TYPES))(
  'the field groups of %s equal the shared table',
  entityType => {
    expect(RECORD_TYPES[entityType].fieldGroups).toEqual(
      readRuleCases('fieldGroups')[entityType] ?? [],
    );
  },
);
