import { createFailureInjector } from './createFailureInjector';

/**
 * Builds a fake whose asynchronous methods only record their calls.
 * `getCalls()` returns `[{method, ...parameters}]`, oldest first.
 *
 * @param {Record<string, (...args: any[]) => object>} parameterMappers Names each method's arguments.
 * @param {{onChange?: () => void}} [options]
 */
export function createCallRecorder(parameterMappers, { onChange } = {}) {
  const calls = [];
  const { failNextCall, throwInjectedError } = createFailureInjector();
  const methods = Object.entries(parameterMappers).map(
    ([method, mapParameters]) => [
      method,
      async (...args) => {
        throwInjectedError(method);
        calls.push({ method, ...mapParameters(...args) });
        onChange?.();
      },
    ],
  );
  return {
    ...Object.fromEntries(methods),
    getCalls: () => [...calls],
    failNextCall,
  };
}
