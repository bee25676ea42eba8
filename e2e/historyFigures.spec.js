import { START_TIME, expect, test } from '../dev/playwright/fixtures.js';
import { exportPdf } from '../dev/playwright/pdfSteps.js';
import { openFromMore } from '../dev/playwright/teamScreens.js';

// The expected figures are counted from the demo family's records, without the app's functions.

const FIRST_DATE = '2026-10-13';
const WEEK_START = '2027-01-03T14:41:00.000Z';
const DAY_MILLISECONDS = 86400000;
const TALL_VIEWPORT = { width: 390, height: 9000 };
const ADDED_RECORDS = [
  [
    'sideEffect',
    {
      kind: 'fever',
      severity: 1,
      temperatureC: 37.2,
      at: '2026-12-02T15:00:00.000Z',
    },
  ],
  [
    'sideEffect',
    {
      kind: 'vomiting',
      severity: 2,
      temperatureC: 39.2,
      at: '2026-12-03T15:00:00.000Z',
    },
  ],
  [
    'bloodCount',
    { drawnAt: START_TIME.slice(0, 10), platelets: 5, isPlateletsBound: true },
  ],
];

const toLocalDate = instant =>
  new Date(instant).toLocaleDateString('sv', { timeZone: 'America/New_York' });
const countMatches = (records, predicate) => records.filter(predicate).length;

async function readRecords(phone) {
  const { id } = await phone.select('selectCurrentPatient');
  const list = entityType => phone.select('selectRecords', id, entityType);
  return {
    hospitalStays: await list('hospitalStay'),
    sideEffects: (await list('sideEffect')).filter(
      ({ at }) => toLocalDate(at) >= FIRST_DATE,
    ),
    bloodCounts: (await list('bloodCount')).sort((first, second) =>
      first.drawnAt.localeCompare(second.drawnAt),
    ),
    doseLogs: (await list('doseLog')).filter(
      log => (log.scheduledDate ?? toLocalDate(log.givenAt)) >= FIRST_DATE,
    ),
  };
}

function countDoses(logs) {
  const givenLogs = logs.filter(({ status }) => status === 'given');
  return {
    given: countMatches(givenLogs, log => !log.administrationOutcome),
    vomited: countMatches(
      givenLogs,
      log => log.administrationOutcome === 'vomited',
    ),
    skipped: logs.length - givenLogs.length,
    lastWeek: countMatches(givenLogs, log => log.givenAt > WEEK_START),
  };
}

function countFigures({ sideEffects, bloodCounts, doseLogs, hospitalStays }) {
  const hospitalDayCount = hospitalStays.reduce(
    (sum, { startsAt, endsAt }) =>
      sum +
      Math.round(
        (Date.parse(endsAt) - Date.parse(startsAt)) / DAY_MILLISECONDS,
      ),
    0,
  );
  const listLogs = name => doseLogs.filter(log => log.medicationName === name);
  const famotidineLogs = listLogs('Famotidine');
  return {
    feverCount: countMatches(sideEffects, entry => entry.temperatureC >= 38),
    nauseaCount: countMatches(sideEffects, entry => entry.kind === 'nausea'),
    ancValues: bloodCounts.map(({ anc }) => anc).filter(Number.isFinite),
    latestWbc: bloodCounts.findLast(({ wbc }) => wbc).wbc,
    // It is due once on each of the 90 days.
    famotidine: {
      ...countDoses(famotidineLogs),
      unlogged: 90 - famotidineLogs.length - hospitalDayCount,
    },
    mercaptopurine: countDoses(listLogs('Mercaptopurine')),
  };
}

let phone;
let expected;

test.beforeEach(async ({ openDemoPhone }) => {
  phone = await openDemoPhone();
  for (const [entityType, fields] of ADDED_RECORDS) {
    await phone.createRecord(entityType, fields);
  }
  expected = countFigures(await readRecords(phone));
  await phone.page.setViewportSize(TALL_VIEWPORT);
});

function createDosePatterns({ famotidine, mercaptopurine }) {
  return [
    new RegExp(
      `Famotidine\\D*${famotidine.given} given\\D*${famotidine.skipped} skipped\\D*${famotidine.unlogged} not logged`,
    ),
    new RegExp(
      `Mercaptopurine\\D*${mercaptopurine.given} given.*\\D${mercaptopurine.vomited} vomited\\D*${mercaptopurine.skipped} skipped`,
    ),
  ];
}

test('Track lists the side effects of the records', async () => {
  await phone.openTab('Track');
  await phone.choose('Side effects');

  await expect(phone.page.getByText(/^Nausea · /)).toHaveCount(
    expected.nauseaCount,
  );
  await expect(
    phone.page.getByRole('button', {
      name: /^(Fever|.* · .* Fever) · .* °[FC]/,
    }),
  ).toHaveCount(expected.feverCount);
});

test('Track lists the ANC values of the records', async () => {
  await phone.openTab('Track');
  await phone.choose('Blood counts');

  await expect(phone.page.getByRole('group', { name: /^ANC \d/ })).toHaveText(
    expected.ancValues.map(anc => `ANC${anc}×10³/µL`).reverse(),
  );
});

test('Reports shows the figures of the records', async () => {
  await phone.openTab('Reports');
  await phone.choose('90 days');
  await phone.press('Show values: ANC');

  await expect(
    phone.page.getByLabel(/^Side effects chart/),
  ).toHaveAccessibleName(
    new RegExp(
      `Nausea ${expected.nauseaCount} times.*Fever ${expected.feverCount} times`,
    ),
  );
  await expect(phone.page.getByText(/^[\d.]+ ×10³\/µL$/)).toContainText(
    expected.ancValues.map(anc => `${anc} ×10³/µL`).reverse(),
  );
  await expect(phone.page.getByRole('button')).toContainText(
    createDosePatterns(expected),
  );
});

test('Summary shows the figures of the records', async () => {
  await openFromMore(phone, 'Summary');

  for (const text of [
    `${expected.ancValues.at(-1)} ×10³/µL (`,
    `${expected.latestWbc} ×10³/µL (`,
    '<5 ×10³/µL (',
    `${expected.famotidine.lastWeek} doses of 10 mg`,
  ]) {
    await expect(phone.page.getByText(text).last()).toBeVisible();
  }
});

test('the PDF of 90 days shows the figures of the records', async () => {
  await phone.openTab('Reports');
  await phone.choose('90 days');

  const document = await exportPdf(phone);

  await expect(document.getByRole('row')).toContainText([
    `WBC ${expected.latestWbc} ×10³/µL`,
    'Platelets <5 ×10³/µL',
    `Famotidine ${expected.famotidine.lastWeek} doses of 10 mg`,
    ...createDosePatterns(expected),
    ...expected.ancValues.map(anc => new RegExp(`^\\w+ \\d+ (Low )?${anc} `)),
    `Nausea ${expected.nauseaCount} times`,
  ]);
  await expect(document.locator('body')).toContainText(
    `Fevers ${expected.feverCount} times`,
  );
});
