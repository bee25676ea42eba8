import { planCalendarChanges } from '../calendarChanges';
import { buildLink } from '../calendarLinks';
import { formatMarker } from '../calendarMarkers';

const REFERENCE = { userId: 'dana', patientId: 'sam', entityId: 'visit' };
const CONTENT = {
  title: 'Sam: Clinic',
  start: '2027-01-12T15:00:00.000Z',
  end: '2027-01-12T16:00:00.000Z',
  location: '',
  notes: `A note\n\n${formatMarker(REFERENCE)}`,
};
const DESIRED_EVENT = { ...REFERENCE, ...CONTENT };
const DEVICE_EVENT = { id: '41', calendarId: 'x', ...CONTENT };
const LINK = buildLink({
  reference: REFERENCE,
  event: CONTENT,
  calendarId: 'x',
  deviceEventId: '41',
});
const NO_CHANGES = { creates: [], updates: [], removals: [] };

function plan(overrides) {
  return planCalendarChanges({
    desiredEvents: [DESIRED_EVENT],
    links: [LINK],
    deviceEvents: [DEVICE_EVENT],
    calendarId: 'x',
    userId: 'dana',
    ...overrides,
  });
}

const listIds = changes => changes.map(({ link }) => link.deviceEventId);

test('an event that matches the plan needs no change', () => {
  expect(plan()).toEqual({ ...NO_CHANGES, unchangedLinks: [LINK] });
});

test('a missing event is created, with a link that has no id yet', () => {
  expect(plan({ deviceEvents: [] }).creates).toEqual([
    { event: DESIRED_EVENT, link: { ...LINK, deviceEventId: null } },
  ]);
});

test.each([
  ['title', 'Sam: Scan'],
  ['start', '2027-01-12T15:30:00.000Z'],
  ['end', '2027-01-12T17:00:00.000Z'],
  ['location', 'Room 4'],
  ['isAllDay', true],
])('a different %s is an update', (field, value) => {
  const { updates } = plan({
    deviceEvents: [{ ...DEVICE_EVENT, [field]: value }],
  });
  expect(listIds(updates)).toEqual(['41']);
});

test('line endings that the calendar rewrote are not a change', () => {
  const notes = CONTENT.notes.replaceAll('\n', '\r\n');
  expect(plan({ deviceEvents: [{ ...DEVICE_EVENT, notes }] })).toMatchObject(
    NO_CHANGES,
  );
});

test('an event that is no longer desired is removed', () => {
  expect(listIds(plan({ desiredEvents: [] }).removals)).toEqual(['41']);
});

test('an event without a link is adopted by its marker', () => {
  expect(plan({ links: [] })).toEqual({
    ...NO_CHANGES,
    unchangedLinks: [LINK],
  });
});

test('of two events with one marker, the unlinked one is removed', () => {
  const deviceEvents = [{ ...DEVICE_EVENT, id: '40' }, DEVICE_EVENT];
  expect(listIds(plan({ deviceEvents }).removals)).toEqual(['40']);
});

test('an event in another calendar is removed and created in the target', () => {
  const { removals, creates } = plan({ calendarId: 'y' });
  expect(listIds(removals)).toEqual(['41']);
  expect(creates.map(({ link }) => link.calendarId)).toEqual(['y']);
});

test('a linked id whose event has no marker is neither updated nor removed', () => {
  const deviceEvents = [{ ...DEVICE_EVENT, notes: 'Dentist' }];
  expect(plan({ deviceEvents })).toMatchObject({ updates: [], removals: [] });
});

test("another user's event is not removed", () => {
  expect(plan({ userId: 'luis', links: [], desiredEvents: [] })).toEqual({
    ...NO_CHANGES,
    unchangedLinks: [],
  });
});

test("a previous user's event is removed while this device holds its link", () => {
  const { removals } = plan({ userId: 'luis', desiredEvents: [] });
  expect(listIds(removals)).toEqual(['41']);
});
