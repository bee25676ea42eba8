import duplicateDoseCases from '../../../../rule-cases/duplicateDoses.json';
import { findUnansweredDuplicate, listAdministrations } from '../doseLogs';

function buildLog(id, time, overrides) {
  const givenAt = `2027-01-10T${time}:00.000Z`;
  return { id, status: 'given', givenAt, ...overrides };
}

const firstLog = buildLog('a', '08:02');
const secondLog = buildLog('b', '08:10');
const dismissedLog = { ...secondLog, duplicateOfLogId: 'a' };

describe('listAdministrations', () => {
  test('omits a log whose duplicateOfLogId exists', () => {
    expect(listAdministrations([dismissedLog, firstLog])).toMatchObject([
      firstLog,
    ]);
  });

  test('keeps the outcome and the note of an omitted log', () => {
    const doseLogs = [
      { ...firstLog, note: 'With juice' },
      { ...dismissedLog, administrationOutcome: 'vomited', note: 'At 8:20' },
    ];

    expect(listAdministrations(doseLogs)).toMatchObject([
      {
        id: 'a',
        administrationOutcome: 'vomited',
        note: 'With juice\nAt 8:20',
      },
    ]);
  });

  test('counts a dismissed log again once its target is deleted', () => {
    expect(listAdministrations([dismissedLog])).toEqual([dismissedLog]);
  });

  test('gives isDuplicateConfirmed precedence over duplicateOfLogId', () => {
    const log = { ...dismissedLog, isDuplicateConfirmed: true };

    expect(listAdministrations([firstLog, log])).toEqual([firstLog, log]);
  });

  test('keeps one of two logs that duplicate each other', () => {
    const log = { ...firstLog, duplicateOfLogId: 'b' };

    expect(listAdministrations([log, dismissedLog])).toMatchObject([log]);
  });
});

describe('findUnansweredDuplicate', () => {
  test('returns the log with the greater givenAt', () => {
    expect(findUnansweredDuplicate([secondLog, firstLog])).toEqual({
      doseLog: secondLog,
      earlierLog: firstLog,
    });
  });

  test('breaks a tie of givenAt by id', () => {
    const logs = [buildLog('z', '08:02'), firstLog];

    expect(findUnansweredDuplicate(logs).doseLog.id).toBe('z');
  });

  test('returns null for a Given and a Skipped log', () => {
    const skippedLog = { ...secondLog, status: 'skipped' };

    expect(findUnansweredDuplicate([firstLog, skippedLog])).toBeNull();
  });

  test.each(duplicateDoseCases)('$title', ({ givenLogs, isUnanswered }) => {
    const doseLogs = givenLogs.map(log => ({ ...log, status: 'given' }));

    expect(findUnansweredDuplicate(doseLogs) !== null).toBe(isUnanswered);
  });

  test('reports two logs of the same ordered repeat', () => {
    const repeat = { isDuplicateConfirmed: true, duplicateOfLogId: 'a' };
    const logs = [
      firstLog,
      buildLog('b', '08:30', repeat),
      buildLog('c', '08:35', repeat),
    ];

    expect(findUnansweredDuplicate(logs).doseLog.id).toBe('c');
  });
});
