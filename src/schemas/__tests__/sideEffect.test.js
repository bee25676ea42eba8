import {
  createSideEffectFormSchema,
  toSideEffectFormValues,
} from '../sideEffect';

const NOW = '2027-01-10T14:41:00.000Z';
const RECORD = { kind: 'fever', severity: 2, temperatureC: 37.96, at: NOW };

function parseForm(changes, record) {
  const context = { now: NOW, temperatureUnit: 'F', record };
  return createSideEffectFormSchema(context).safeParse({
    ...toSideEffectFormValues(record ?? RECORD, context),
    ...changes,
  });
}

test.each([
  ['38,4', 38.4],
  ['100.4', 38],
  ['', null],
])('reads the temperature "%s" as %s °C', (temperature, expected) => {
  expect(parseForm({ temperature }).data.temperatureC).toBe(expected);
});

test('keeps the stored temperatureC while its rounded text is untouched', () => {
  expect(parseForm({ note: 'Shivering' }, RECORD).data.temperatureC).toBe(
    37.96,
  );
});

test('rejects an at in the future', () => {
  const { error } = parseForm({ at: '2027-01-10T15:00:00.000Z' });
  expect(error.issues).toMatchObject([{ path: ['at'] }]);
});

test('accepts an untouched at that another clock put in the future', () => {
  const record = { ...RECORD, at: '2027-01-11T00:00:00.000Z' };
  expect(parseForm({}, record).data.at).toBe(record.at);
});
