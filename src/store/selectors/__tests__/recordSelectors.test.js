import { replaceRecords } from '../../../domain/records/recordShards';
import { createStore } from '../../createStore';
import { mutationQueued } from '../../slices/queueSlice';
import { shardsChanged } from '../../slices/recordsReducer';
import {
  selectLatestRecords,
  selectRecord,
  selectRecords,
  selectRecordsByMonth,
  selectRecordsInRange,
} from '..';

const patientId = 'patient';
const entityType = 'moodEntry';

function createMoodStore() {
  const records = [
    { id: 'march', at: '2027-03-15T12:00:00.000Z' },
    { id: 'february', at: '2027-02-01T02:00:00.000Z' },
    { id: 'lateJanuary', at: '2027-01-31T12:00:00.000Z' },
    { id: 'january', at: '2027-01-05T12:00:00.000Z' },
    { id: 'deleted', deletedAt: '2027-03-20T12:00:00.000Z' },
  ];
  const shards = replaceRecords(
    entityType,
    {},
    records.map(next => ({ next })),
  );
  const store = createStore();
  store.dispatch(
    shardsChanged({ patientId, shardsByType: { [entityType]: shards } }),
  );
  const select = (selector, ...parameters) =>
    selector(store.getState(), patientId, entityType, ...parameters);
  return {
    select,
    selectIds: (...parameters) => select(...parameters).map(({ id }) => id),
    queueMutation: mutation =>
      store.dispatch(mutationQueued({ patientId, entityType, ...mutation })),
  };
}

test('selectRecords omits tombstones', () => {
  expect(createMoodStore().selectIds(selectRecords).sort()).toEqual([
    'february',
    'january',
    'lateJanuary',
    'march',
  ]);
});

test('selectRecord returns undefined for a tombstone', () => {
  expect(createMoodStore().select(selectRecord, 'deleted')).toBeUndefined();
});

test('selectRecordsInRange is ascending and has a margin of one day', () => {
  expect(
    createMoodStore().selectIds(
      selectRecordsInRange,
      '2027-01-20',
      '2027-01-31',
    ),
  ).toEqual(['lateJanuary', 'february']);
});

test('selectRecordsInRange has no upper bound when toDate is null', () => {
  expect(
    createMoodStore().selectIds(selectRecordsInRange, '2027-02-10', null),
  ).toEqual(['march']);
});

test('selectLatestRecords reads across shards, newest first', () => {
  expect(createMoodStore().selectIds(selectLatestRecords, 3)).toEqual([
    'march',
    'february',
    'lateJanuary',
  ]);
});

test('selectLatestRecords orders equal timestamps by createdAt', () => {
  const { selectIds, queueMutation } = createMoodStore();
  const create = {
    operation: 'create',
    fields: { at: '2027-04-01T12:00:00.000Z' },
  };
  queueMutation({
    ...create,
    entityId: 'a',
    updatedAt: '2027-04-02T12:00:00.000Z',
  });
  queueMutation({
    ...create,
    entityId: 'b',
    updatedAt: '2027-04-01T12:00:00.000Z',
  });
  expect(selectIds(selectLatestRecords, 2)).toEqual(['a', 'b']);
});

test('a pending update moves a record out of its former month', () => {
  const { selectIds, queueMutation } = createMoodStore();
  queueMutation({
    operation: 'update',
    entityId: 'january',
    fields: { at: '2027-03-16T12:00:00.000Z' },
  });
  expect(selectIds(selectRecordsInRange, '2027-01-01', null)).toEqual([
    'lateJanuary',
    'february',
    'march',
    'january',
  ]);
});

test('a pending delete hides the record', () => {
  const { select, queueMutation } = createMoodStore();
  queueMutation({ operation: 'delete', entityId: 'march' });
  expect(select(selectRecord, 'march')).toBeUndefined();
});

test('a range keeps its identity when another month changes', () => {
  const { select, queueMutation } = createMoodStore();
  const before = select(selectRecordsInRange, '2027-01-02', '2027-01-20');
  queueMutation({ operation: 'delete', entityId: 'march' });
  expect(select(selectRecordsInRange, '2027-01-02', '2027-01-20')).toBe(before);
});

test('pending records keep their identity when another type changes', () => {
  const { select, queueMutation } = createMoodStore();
  queueMutation({
    operation: 'update',
    entityId: 'march',
    fields: { score: 1 },
  });
  const before = select(selectRecords);
  queueMutation({
    operation: 'delete',
    entityType: 'doseLog',
    entityId: 'log',
  });
  expect(select(selectRecords)).toBe(before);
});

test('an unknown patient has no records', () => {
  const state = createStore().getState();
  expect(
    selectRecordsInRange(state, undefined, entityType, '2027-01-01', null),
  ).toEqual([]);
});

test('selectRecordsByMonth replaces only the list of the month that changed', () => {
  const { select, queueMutation } = createMoodStore();
  const before = select(selectRecordsByMonth);
  queueMutation({ operation: 'delete', entityId: 'march' });
  expect(
    select(selectRecordsByMonth).map((list, index) => list === before[index]),
  ).toEqual([true, true, false]);
});
