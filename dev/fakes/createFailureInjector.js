/** Lets a test make the next call of a fake's method reject. */
export function createFailureInjector() {
  const errorsByMethodName = new Map();
  return {
    failNextCall(methodName, error = new Error(`${methodName} failed`)) {
      errorsByMethodName.set(methodName, error);
    },
    throwInjectedError(methodName) {
      const error = errorsByMethodName.get(methodName);
      if (errorsByMethodName.delete(methodName)) {
        throw error;
      }
    },
  };
}
