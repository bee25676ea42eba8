import { addFakePubchem } from '../../../dev/fakes/pubchem';
import { createPubchemClient } from '../pubchem';

jest.useFakeTimers();

const createAdapter = cidsByName => jest.fn(addFakePubchem(null, cidsByName));

test('requests the encoded name with a 5 s timeout and returns the first CID', async () => {
  const adapter = createAdapter({ 'folinic acid': 6006 });
  expect(await createPubchemClient(adapter).findCid('Folinic acid')).toBe(6006);
  expect(adapter.mock.calls[0][0]).toMatchObject({
    url: 'https://pubchem.ncbi.nlm.nih.gov/rest/pug/compound/name/Folinic%20acid/cids/JSON',
    timeout: 5000,
  });
});

test('posts a name that contains a slash', async () => {
  const adapter = createAdapter({ 'smx/tmp': 358641 });
  expect(await createPubchemClient(adapter).findCid('SMX/TMP')).toBe(358641);
  expect(adapter.mock.calls[0][0].method).toBe('post');
});

test.each([
  ['an unknown name', createAdapter({})],
  [
    'CID 0',
    async () => ({ status: 200, data: '{"IdentifierList":{"CID":[0]}}' }),
  ],
  ['an HTML error page', async () => ({ status: 503, data: '<html>' })],
  ['a timeout', () => Promise.reject(new Error('timeout of 5000ms exceeded'))],
])('returns null for %s', async (_, adapter) => {
  expect(await createPubchemClient(adapter).findCid('Senna')).toBeNull();
});

test('sends at most 5 requests in a second', async () => {
  const adapter = createAdapter({});
  const { findCid } = createPubchemClient(adapter);
  Array.from({ length: 8 }, () => findCid('Senna'));
  await jest.advanceTimersByTimeAsync(1000);
  expect(adapter).toHaveBeenCalledTimes(5);
});
