import validationCases from '../../../rule-cases/recordValidation.json';
import validRecords from '../../../rule-cases/validRecords.json';
import {
  createAppointmentFormSchema,
  toAppointmentFormValues,
} from '../appointment';

const context = {
  now: '2027-01-10T14:41:00.000Z',
  timeZone: 'America/New_York',
};

function parseAppointment(overrides) {
  const appointment = { ...validRecords.appointment, ...overrides };
  return createAppointmentFormSchema().safeParse(
    toAppointmentFormValues(appointment, context),
  );
}

test.each(
  validationCases.filter(({ entityType }) => entityType === 'appointment'),
)('$title, as the server does', ({ fields, isValid }) => {
  expect(parseAppointment(fields).success).toBe(isValid);
});

test('an unchanged form yields the stored fields', () => {
  expect(parseAppointment().data).toEqual(validRecords.appointment);
});

test('an empty title and an early end are reported together', () => {
  const { error } = parseAppointment({ title: '', end: context.now });

  expect(error.issues.map(issue => issue.path[0])).toEqual(['title', 'end']);
});

test.each([
  ['the next whole hour today', undefined, '2027-01-10T15:00:00.000Z'],
  ['09:00 on another date', '2027-01-14', '2027-01-14T14:00:00.000Z'],
])('a new appointment starts at %s', (title, date, expectedStart) => {
  expect(toAppointmentFormValues(undefined, { ...context, date }).start).toBe(
    expectedStart,
  );
});
