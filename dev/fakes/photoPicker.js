import { AdapterError } from '../../src/adapters/AdapterError';

const SAMPLE_PHOTO_URI =
  'data:image/jpeg;base64,/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/2wBDARESEhgVGC8aGi9jQjhCY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2P/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAX/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAABQb/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwC4Anyb/9k=';

/**
 * Picks an 8 by 8 JPEG as a data URI, which the fake file system can import.
 * `setNextOutcome` takes 'cancelled', 'permission_denied', 'camera_unavailable' or 'failed'.
 */
export function createFakePhotoPicker() {
  const calls = [];
  let nextOutcome = null;
  return {
    async pickPhoto({ source }) {
      calls.push({ method: 'pickPhoto', source });
      const outcome = nextOutcome;
      nextOutcome = null;
      if (outcome === 'cancelled') {
        return null;
      }
      if (outcome) {
        throw new AdapterError(outcome, `pickPhoto failed for ${source}`);
      }
      return { uri: SAMPLE_PHOTO_URI };
    },
    setNextOutcome(outcome) {
      nextOutcome = outcome;
    },
    getCalls: () => [...calls],
  };
}
