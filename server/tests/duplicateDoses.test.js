import { expect, test } from 'vitest';
import { countUnansweredDuplicates } from '../src/domain/duplicateDoses.js';
import { duplicateDoseCases } from './support/validationCases.js';

test.each(duplicateDoseCases)('$title', ({ givenLogs, isUnanswered }) => {
  expect(countUnansweredDuplicates(givenLogs) > 0).toBe(isUnanswered);
});
