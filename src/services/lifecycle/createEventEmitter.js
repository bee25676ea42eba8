/** Creates the emitter of lifecycle events, whose listeners are asynchronous and independent. */
export function createEventEmitter() {
  const listenersByEvent = {};

  /** Adds a listener and returns the function that removes it. */
  function addListener(eventName, listener) {
    listenersByEvent[eventName] ??= new Set();
    listenersByEvent[eventName].add(listener);
    return () => {
      listenersByEvent[eventName].delete(listener);
    };
  }

  /** Awaits all listeners, and resolves to whether none of them failed. */
  async function emit(eventName, payload) {
    const results = await Promise.all(
      [...(listenersByEvent[eventName] ?? [])].map(async listener => {
        try {
          await listener(payload);
          return true;
        } catch (error) {
          console.warn(`A listener of "${eventName}" failed.`, error);
          return false;
        }
      }),
    );
    return results.every(Boolean);
  }

  return { addListener, emit };
}
