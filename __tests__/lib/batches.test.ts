import { mapInBatches } from '../../src/lib/batches';

afterEach(() => jest.useRealTimers());

test('a pending event runs between two batches', async () => {
  const calls = [];
  setImmediate(() => calls.push('event'));

  await mapInBatches([1, 2, 3], 2, item => calls.push(item));

  expect(calls).toEqual([1, 2, 'event', 3]);
});

test('batches finish while timers are suspended, as in the background', async () => {
  jest.useFakeTimers();

  expect(await mapInBatches([1, 2, 3], 1, String)).toEqual(['1', '2', '3']);
});
