import { listDuplicateGroups } from '../duplicatePatients';

const ZOE = { name: 'Zoë Rivera', dateOfBirth: '2016-03-02', ownerId: 'dana' };

test('one child entered with another case, accent or surname is a duplicate', () => {
  const copy = { ...ZOE, name: ' zoe' };

  expect(listDuplicateGroups([ZOE, copy])).toEqual([[ZOE, copy]]);
});

test('one child whose name the other owner shortened is a duplicate', () => {
  const copy = { ...ZOE, name: 'Zo', ownerId: 'luis' };

  expect(listDuplicateGroups([ZOE, copy])).toEqual([[ZOE, copy]]);
});

test.each([
  ['a twin with a longer form of the name', { name: 'Zoelle Rivera' }],
  ['a twin', { name: 'Mia Rivera' }],
  ['a child of the same name', { dateOfBirth: '2018-01-01' }],
])('%s is not a duplicate', (description, fields) => {
  expect(listDuplicateGroups([ZOE, { ...ZOE, ...fields }])).toEqual([]);
});
