import { coalesceCalls } from '../coalesceCalls';

test('calls made during a run share one later run', async () => {
  let runCount = 0;
  const run = coalesceCalls(async () => (runCount += 1));
  expect(await Promise.all([run(), run(), run()])).toEqual([1, 2, 2]);
});

test('a rejected run does not cancel the next one', async () => {
  const run = coalesceCalls(
    jest
      .fn()
      .mockRejectedValueOnce(new Error('first'))
      .mockResolvedValue('second'),
  );
  const results = await Promise.allSettled([run(), run()]);
  expect(results[1]).toEqual({ status: 'fulfilled', value: 'second' });
});
