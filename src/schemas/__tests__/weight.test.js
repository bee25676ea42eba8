import { createWeightSchema, toWeightInput } from '../weight';

const TODAY = '2027-01-10';

function parseWeight(changes, patient) {
  const context = { today: TODAY, weightUnit: 'lb', patient };
  return createWeightSchema(context).safeParse({
    ...toWeightInput(context),
    ...changes,
  });
}

test.each([
  [{ text: '32,5', unit: 'kg' }, 32.5],
  [{ text: '71.7', unit: 'lb' }, 32.523],
])('stores %j as %s kg', (input, weightKg) => {
  expect(parseWeight(input).data).toEqual({ weightKg, weighedOn: TODAY });
});

test('a blank clears the weight and its date', () => {
  const patient = { weightKg: 30, weighedOn: '2026-12-01' };
  expect(parseWeight({ text: '' }, patient).data).toEqual({
    weightKg: null,
    weighedOn: null,
  });
});

test('an untouched weight in pounds outputs the stored kilograms', () => {
  const patient = { weightKg: 32.5, weighedOn: '2026-12-01' };
  expect(parseWeight({}, patient).data).toEqual(patient);
});

test.each(['0', '3250'])('rejects %s kg with the valid range', text => {
  expect(parseWeight({ text, unit: 'kg' }).error.issues).toMatchObject([
    { message: 'Enter a weight from 0.5 to 300 kg.' },
  ]);
});
