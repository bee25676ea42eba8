import { setImmediate } from 'node:timers/promises';

/** Returns a pending promise together with its `resolve` function. */
export function createDeferred() {
  let resolve;
  const promise = new Promise(resolvePromise => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

/** Resolves once the microtask queue is empty. Jest's fake timers do not affect it. */
export function flushPromises() {
  return setImmediate();
}
