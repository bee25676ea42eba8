import { resolveCountUnits } from '../../domain/tracking/bloodCounts';
import {
  createBloodCountFormSchema,
  listAmbiguousCounts,
  toBloodCountFormValues,
} from '../bloodCount';

const CALCULATED_RECORD = {
  drawnAt: '2027-01-08',
  wbc: 1.23,
  neutrophilPct: 33.3,
  anc: 0.41,
  isAncCalculated: true,
  hemoglobin: null,
  platelets: 1200,
};

const toThousandsInput = text => ({
  text,
  unit: 'thousandsPerMicroliter',
  isBound: false,
});
const toMicroliterInput = text => ({
  text,
  unit: 'perMicroliter',
  isBound: false,
});
const toBoundInput = text => ({ ...toThousandsInput(text), isBound: true });

function fillForm(changes, { record, units } = {}) {
  const countUnits = resolveCountUnits(units);
  const context = { today: '2027-01-10', countUnits, record };
  const values = { ...toBloodCountFormValues(record, context), ...changes };
  const result = createBloodCountFormSchema(context).safeParse(values);
  return { ...result, ambiguousCounts: listAmbiguousCounts(values, context) };
}

test.each([
  ['anc', toMicroliterInput('360'), 0.36],
  ['wbc', toMicroliterInput('1,200'), 1.2],
  ['platelets', toMicroliterInput('1,000,000'), 1000],
  ['hemoglobin', { text: '94', unit: 'gramsPerLiter', isBound: false }, 9.4],
])('stores %s %j as %s', (name, input, expected) => {
  expect(fillForm({ [name]: input }).data[name]).toBe(expected);
});

test.each([
  ['the range of the typed number', toMicroliterInput('1000001')],
  ['a bound of 0', toBoundInput('0')],
  ['"1.200" per µL', toMicroliterInput('1.200')],
  ['"1,200" in ×10³/µL', toThousandsInput('1,200')],
])('reports an error for %s', (_title, wbc) => {
  expect(fillForm({ wbc }).error.issues).toMatchObject([
    { path: ['wbc', 'text'] },
  ]);
});

test('lists a fraction per µL as ambiguous', () => {
  expect(fillForm({ anc: toMicroliterInput('0.36') }).ambiguousCounts).toEqual([
    { name: 'anc', typedValue: 0.36, unit: 'perMicroliter', isBound: false },
  ]);
});

test('stores a bound with its flag', () => {
  expect(fillForm({ platelets: toBoundInput('5') }).data).toMatchObject({
    platelets: 5,
    isPlateletsBound: true,
  });
});

test('stores no flag for a blank bound', () => {
  const form = fillForm({ wbc: toThousandsInput('1'), anc: toBoundInput('') });
  expect(form.data).toMatchObject({ anc: null, isAncBound: null });
});

test('stores the ANC calculated from a bound as a bound', () => {
  const form = fillForm({ wbc: toBoundInput('0.1'), neutrophilPct: '30' });
  expect(form.data).toMatchObject({ anc: 0.03, isAncBound: true });
});

test.each([
  ['alone', {}],
  ['beside platelets', { platelets: toThousandsInput('40') }],
])('names the missing WBC for a percentage %s', (_title, changes) => {
  expect(
    fillForm({ neutrophilPct: '30', ...changes }).error.issues,
  ).toMatchObject([
    { path: ['wbc', 'text'], message: expect.stringMatching(/^Enter the WBC/) },
  ]);
});

test('rejects a drawnAt after today', () => {
  const form = fillForm({ drawnAt: '2027-01-11', wbc: toThousandsInput('1') });
  expect(form.error.issues).toMatchObject([{ path: ['drawnAt'] }]);
});

describe('editing', () => {
  const record = CALCULATED_RECORD;

  test.each(['thousandsPerMicroliter', 'perMicroliter'])(
    'outputs the stored values when nothing is touched in %s',
    unit => {
      const units = { anc: unit, wbc: unit, platelets: unit };
      expect(fillForm({}, { record, units }).data).toMatchObject(record);
    },
  );

  test('does not list an untouched count as ambiguous', () => {
    expect(fillForm({}, { record }).ambiguousCounts).toEqual([]);
  });

  test('recalculates a calculated ANC when the WBC changes', () => {
    expect(
      fillForm({ wbc: toThousandsInput('2') }, { record }).data,
    ).toMatchObject({ anc: 0.666, isAncCalculated: true });
  });

  test('clears a calculated ANC when neutrophilPct is cleared', () => {
    expect(fillForm({ neutrophilPct: '' }, { record }).data).toMatchObject({
      anc: null,
      isAncCalculated: false,
    });
  });

  test('replaces a calculated ANC with an entered 0', () => {
    expect(
      fillForm({ anc: toThousandsInput('0') }, { record }).data,
    ).toMatchObject({ anc: 0, isAncCalculated: false });
  });

  test('keeps an entered ANC when the WBC changes', () => {
    const form = fillForm(
      { wbc: toThousandsInput('2') },
      { record: { ...record, isAncCalculated: false } },
    );
    expect(form.data.anc).toBe(0.41);
  });
});
