import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { LIMITS } from '../src/config/limits.js';
import { buildCreate, buildUpdate, getOutcome } from './support/apiClient.js';
import {
  createRouteSample,
  openApiDocument,
  ROUTE_NAMES,
} from './support/routeSamples.js';
import { setUpTestServer } from './support/testServer.js';
import { validRecords } from './support/validationCases.js';

const FUZZ_OPTIONS = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 40),
};

const JSON_HEADERS = { 'Content-Type': 'application/json' };
const UNSTORABLE_TEXTS = ['a\0b', 'a\ud83d'];
const EXTREME_VALUES = [
  ...UNSTORABLE_TEXTS,
  '',
  ' ',
  'x'.repeat(5000),
  '$1',
  '__proto__',
  null,
  true,
  [],
  {},
  [[]],
  [null],
  -1,
  0,
  0.5,
  2 ** 31,
  2 ** 53,
  Number.MAX_VALUE,
  Number.MIN_VALUE,
  '0000-01-01',
  '9999-12-31',
  '2027-02-30',
  '0000-01-01T00:00:00.000Z',
  '9999-12-31T23:59:59.999Z',
  '2027-01-01T23:59:60Z',
  '2027-01-01T00:00:00.0000001Z',
  '24:00',
  '00000000-0000-0000-0000-000000000000',
];

const server = setUpTestServer();

function getOperation(routeName) {
  const [method, path] = routeName.split(' ');
  return openApiDocument.paths[path][method.toLowerCase()];
}

function listPaths(value) {
  const entries =
    typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return entries.flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map(path => [key, ...path]),
  ]);
}

function replaceValue(body, [key, ...path], value) {
  const copy = structuredClone(body);
  copy[key] = path.length === 0 ? value : replaceValue(body[key], path, value);
  return copy;
}

/** Replaces one value of `createBody()` at a time. A generated value can happen to be valid. */
function checkGeneratedValues(createBody, send) {
  const values = fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom(...EXTREME_VALUES) },
    fc.jsonValue({ stringUnit: 'binary' }),
  );
  return fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...listPaths(createBody())),
      values,
      async (path, value) => {
        const { status, body } = await send(
          replaceValue(createBody(), path, value),
        );

        expect(status).toBeLessThan(500);
        expect(
          body.error?.code !== 'invalid_input' ||
            Object.keys(body.error.fields).length > 0,
        ).toBe(true);
      },
    ),
    FUZZ_OPTIONS,
  );
}

describe.each(
  ROUTE_NAMES.filter(
    name => getOperation(name).requestBody?.content['application/json'],
  ),
)('body of %s', routeName => {
  const createSample = async () =>
    createRouteSample(routeName, server, await server.createTeam());

  test('with a generated value never gives a 5xx', async () => {
    const sample = await createSample();

    await checkGeneratedValues(
      () => sample.body,
      body => sample.send({ body }),
    );
  });

  test.each([
    ['empty', '', 'invalid_input'],
    ['truncated', '{"email":', 'invalid_input'],
    ['not an object', '[1]', 'invalid_input'],
    ['null', 'null', 'invalid_input'],
    [
      'nested 100,000 deep',
      '['.repeat(100000) + ']'.repeat(100000),
      'invalid_input',
    ],
    [
      'oversized',
      JSON.stringify({ note: 'x'.repeat(LIMITS.jsonBodyBytes) }),
      'payload_too_large',
    ],
  ])('that is %s is refused', async (title, text, expected) => {
    const sample = await createSample();

    expect(
      getOutcome(
        await sample.send({ body: Buffer.from(text), headers: JSON_HEADERS }),
      ),
    ).toBe(expected);
  });

  test('with an unknown field is refused, naming that field', async () => {
    const sample = await createSample();

    const { body } = await sample.send({
      body: { ...sample.body, color: 'red' },
    });

    expect(body.error).toMatchObject({
      code: 'invalid_input',
      fields: { color: 'Goldcrest does not know this field.' },
    });
  });

  test('with another content type is refused', async () => {
    const sample = await createSample();

    expect(
      getOutcome(
        await sample.send({ headers: { 'Content-Type': 'text/plain' } }),
      ),
    ).toBe('invalid_input');
  });
});

describe.each(Object.keys(validRecords))('mutation of %s', entityType => {
  async function createUpdateBuilder({ owner, patientId }) {
    const record =
      entityType === 'patient'
        ? { id: patientId, revision: 1 }
        : await owner.createRecord(patientId, entityType);
    const { allergies, ...fields } = validRecords[entityType];
    return () =>
      buildUpdate(
        entityType,
        record,
        { ...fields, ...(allergies && { addAllergies: allergies }) },
        { sentAt: server.clock.getNow() },
      );
  }

  test('with a generated value never gives a 5xx', async () => {
    const team = await server.createTeam();
    const send = body => team.owner.send(team.patientId, body);

    await checkGeneratedValues(await createUpdateBuilder(team), send);
    await checkGeneratedValues(() => buildCreate(entityType), send);
  });

  test('with NUL or a lone surrogate in any position names that position', async () => {
    const team = await server.createTeam();
    const mutation = (await createUpdateBuilder(team))();

    for (const path of listPaths(mutation.fields)) {
      for (const text of UNSTORABLE_TEXTS) {
        const { body } = await team.owner.send(
          team.patientId,
          replaceValue(mutation, ['fields', ...path], text),
        );

        expect(Object.keys(body.error.fields)).toEqual([
          expect.stringMatching(new RegExp(`^${path[0]}`)),
        ]);
      }
    }
  });
});

const [SCHEDULE] = validRecords.medication.schedules;

test.each([
  ['moodEntry', 'energy', { energy: 3 }],
  ['doseLog', 'loggedBy', { loggedBy: crypto.randomUUID() }],
  [
    'medication',
    'schedules.0.taper',
    { schedules: [{ ...SCHEDULE, taper: true }] },
  ],
  [
    'medication',
    'schedules.0.recurrence',
    { schedules: [{ ...SCHEDULE, recurrence: { type: 'monthly' } }] },
  ],
  [
    'medication',
    'schedules.0.recurrence',
    {
      schedules: [{ ...SCHEDULE, recurrence: { type: 'daily', interval: 2 } }],
    },
  ],
])(
  'a %s with an unknown or read-only value at %s gives 422',
  async (entityType, path, fields) => {
    const { owner, patientId } = await server.createTeam();

    const { status, body } = await owner.send(
      patientId,
      buildCreate(entityType, fields),
    );

    expect(status).toBe(422);
    expect(Object.keys(body.error.fields)).toEqual([
      expect.stringContaining(path),
    ]);
  },
);

const INVALID_PARAMETER_VALUES = [
  'x',
  '-1',
  '1.5',
  '2147483648',
  '1e400',
  '%00',
  '%ED%A0%BD',
  '%',
  "'",
  'x'.repeat(2000),
];

test.each(
  ROUTE_NAMES.flatMap(routeName =>
    (getOperation(routeName).parameters ?? []).map(parameter => [
      routeName,
      parameter.name,
      parameter.in,
    ]),
  ),
)(
  '%s with an invalid %s names the parameter',
  async (routeName, name, location) => {
    const sample = await createRouteSample(
      routeName,
      server,
      await server.createTeam(),
    );

    for (const value of INVALID_PARAMETER_VALUES) {
      const { body } = await sample.send(
        location === 'query'
          ? { query: `?${name}=${value}` }
          : { parameters: { [name]: value } },
      );

      expect(Object.keys(body.error.fields)).toEqual([name]);
    }
  },
);

test('an oversized body without Content-Length gives 413', async () => {
  const response = await fetch(`${server.url}/auth/code`, {
    method: 'POST',
    headers: JSON_HEADERS,
    body: new Blob(['x'.repeat(LIMITS.jsonBodyBytes + 1)]).stream(),
    duplex: 'half',
  });

  expect(response.status).toBe(413);
});

test('a body with thousands of invalid values reports at most 20', async () => {
  const { owner, patientId } = await server.createTeam();

  const { body } = await owner.send(
    patientId,
    buildCreate('medication', { schedules: Array(20000).fill({}) }),
  );

  expect(Object.keys(body.error.fields).length).toBeLessThanOrEqual(20);
});
