import isMatch from 'lodash/isMatch';
import validationCases from '../../../rule-cases/recordValidation.json';
import validRecords from '../../../rule-cases/validRecords.json';
import { resolveCountUnits } from '../../domain/tracking/bloodCounts';
import {
  createBloodCountFormSchema,
  toBloodCountFormValues,
} from '../bloodCount';
import { createMoodEntryFormSchema, toMoodEntryFormValues } from '../moodEntry';
import {
  createSideEffectFormSchema,
  toSideEffectFormValues,
} from '../sideEffect';

const CONTEXT = {
  now: '2027-01-10T14:41:00.000Z',
  today: '2027-01-10',
  temperatureUnit: 'C',
  countUnits: resolveCountUnits(),
};

describe.each([
  ['moodEntry', createMoodEntryFormSchema, toMoodEntryFormValues],
  ['sideEffect', createSideEffectFormSchema, toSideEffectFormValues],
  ['bloodCount', createBloodCountFormSchema, toBloodCountFormValues],
])('the %s form', (entityType, createSchema, toFormValues) => {
  const cases = validationCases.filter(
    validationCase => validationCase.entityType === entityType,
  );

  // Invalid fields are either refused or cleaned; in neither case are they the form's output.
  test.each(cases)('$title', ({ fields: overrides, isValid }) => {
    const fields = {
      ...validRecords[entityType],
      ...overrides,
    };
    const { data } = createSchema(CONTEXT).safeParse(
      toFormValues(fields, CONTEXT),
    );
    expect(isMatch(data, fields)).toBe(isValid);
  });
});
