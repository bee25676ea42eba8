import { buildSchedule } from '../../../../dev/testing/doseFixtures';
import { toScheduleDraft } from '../../../schemas/schedule';
import {
  addLaterDrafts,
  addOtherDaysDraft,
  addOtherTimesDraft,
  listOtherWeekdays,
} from '../scheduleDrafts';

const TODAY = '2027-01-10';

const buildDraft = overrides =>
  toScheduleDraft(buildSchedule(overrides), TODAY);

test('addOtherDaysDraft splits a daily draft into workdays and a weekend without an amount', () => {
  expect(addOtherDaysDraft([buildDraft()], TODAY)).toMatchObject([
    { doseAmount: '3', frequency: 'weekly', weekdays: [1, 2, 3, 4, 5] },
    { doseAmount: '', weekdays: [6, 7], times: ['08:00'], startDate: TODAY },
  ]);
});

test('listOtherWeekdays lists the weekdays that no draft uses', () => {
  const recurrence = { type: 'weekly', weekdays: [1, 3, 5] };
  expect(listOtherWeekdays([buildDraft({ recurrence })])).toEqual([2, 4, 6, 7]);
});

test('addOtherTimesDraft adds a draft without times or an amount', () => {
  expect(addOtherTimesDraft([buildDraft()], TODAY)[1]).toMatchObject({
    doseAmount: '',
    frequency: 'daily',
    times: [],
  });
});

test('addLaterDrafts proposes a step as long as the previous one', () => {
  const draft = buildDraft({ startDate: '2027-02-01', endDate: '2027-02-03' });
  expect(addLaterDrafts([draft], '2027-02-04')[1]).toMatchObject({
    startDate: '2027-02-04',
    endDate: '2027-02-06',
  });
});

test('addLaterDrafts ends and continues every open draft', () => {
  const drafts = [buildDraft(), buildDraft({ times: ['20:00'] })];
  expect(addLaterDrafts(drafts, '2027-02-01')).toMatchObject([
    { times: ['08:00'], endDate: '2027-01-31' },
    { times: ['20:00'], endDate: '2027-01-31' },
    { times: ['08:00'], startDate: '2027-02-01', endDate: null },
    { times: ['20:00'], startDate: '2027-02-01', endDate: null },
  ]);
});
