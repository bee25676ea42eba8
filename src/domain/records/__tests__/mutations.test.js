import { applyMutation, getUpdateFields } from '../mutations';

describe('getUpdateFields', () => {
  test('returns only the fields that differ', () => {
    const record = { score: 2, note: 'Tired' };
    expect(
      getUpdateFields('moodEntry', record, { score: 4, note: 'Tired' }),
    ).toEqual({ score: 4 });
  });

  test('treats null and undefined as equal at any depth', () => {
    const record = { instructions: null, schedules: [{ endDate: null }] };
    const fields = { instructions: undefined, schedules: [{}] };
    expect(getUpdateFields('medication', record, fields)).toEqual({});
  });

  test('sends null for a field that became undefined', () => {
    expect(
      getUpdateFields('moodEntry', { note: 'Tired' }, { note: undefined }),
    ).toEqual({ note: null });
  });

  test('distinguishes 0 from an absent value', () => {
    expect(
      getUpdateFields('bloodCount', { platelets: null }, { platelets: 0 }),
    ).toMatchObject({ platelets: 0 });
  });

  test('adds the unchanged fields of a changed group', () => {
    const record = { title: 'Scan', start: 'A', end: 'B' };
    expect(getUpdateFields('appointment', record, { end: 'C' })).toEqual({
      start: 'A',
      end: 'C',
    });
  });

  test('sends pubchemCid without the name', () => {
    const record = { name: 'Prednisone', pubchemCid: null };
    expect(getUpdateFields('medication', record, { pubchemCid: 5865 })).toEqual(
      { pubchemCid: 5865 },
    );
  });

  test('converts allergies to case-insensitive additions and removals', () => {
    const record = { allergies: ['Latex', 'Penicillin'] };
    expect(
      getUpdateFields('patient', record, { allergies: ['latex', 'Peanut'] }),
    ).toEqual({
      addAllergies: ['Peanut'],
      removeAllergies: ['Penicillin'],
    });
  });
});

describe('applyMutation', () => {
  const mutation = {
    patientId: 'patient',
    entityId: 'record',
    userId: 'user',
    updatedAt: '2027-01-10T14:00:00.000Z',
  };

  test('fills the author and time of a pending dose log', () => {
    const create = {
      ...mutation,
      operation: 'create',
      entityType: 'doseLog',
      fields: { status: 'given' },
    };
    expect(applyMutation(undefined, create)).toMatchObject({
      id: 'record',
      revision: 0,
      loggedBy: 'user',
      loggedAt: mutation.updatedAt,
      isPending: true,
    });
  });

  test('keeps the pulled version of a record whose create is still queued', () => {
    const create = { ...mutation, operation: 'create', fields: { score: 1 } };
    expect(applyMutation({ score: 5 }, create).score).toBe(5);
  });

  test('merges an allergy addition with the pulled allergies', () => {
    const update = {
      ...mutation,
      operation: 'update',
      fields: { addAllergies: ['latex', 'Peanut'] },
    };
    expect(applyMutation({ allergies: ['Latex'] }, update).allergies).toEqual([
      'Latex',
      'Peanut',
    ]);
  });

  test('leaves a tombstone unchanged by an update', () => {
    const tombstone = { id: 'record', deletedAt: mutation.updatedAt };
    const update = { ...mutation, operation: 'update', fields: { score: 1 } };
    expect(applyMutation(tombstone, update)).toBe(tombstone);
  });
});
