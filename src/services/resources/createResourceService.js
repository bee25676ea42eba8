import { fetchResources } from '../../api/resourcesApi';
import {
  resourcesFailed,
  resourcesLoaded,
  resourcesRequested,
} from '../../store/slices/resourcesSlice';

const STORAGE_KEY = 'resources/list';

/** Creates the service that keeps the resource list, which holds no patient data, for offline use. */
export function createResourceService({
  adapters: { keyValueStorage },
  store,
  apiClient,
  lifecycle,
}) {
  async function restoreResources() {
    const json = await keyValueStorage.getItem(STORAGE_KEY);
    if (json) {
      store.dispatch(resourcesLoaded(JSON.parse(json)));
    }
  }

  /** Replaces the list with the server's. A failure keeps the cached list and sets `hasFailed`. */
  async function refreshResources() {
    store.dispatch(resourcesRequested());
    try {
      const resources = await fetchResources(apiClient);
      store.dispatch(resourcesLoaded(resources));
      await keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(resources));
    } catch {
      store.dispatch(resourcesFailed());
    }
  }

  lifecycle.addListener('launch', restoreResources);
  lifecycle.addListener('signIn', () => {
    // Not awaited: sign-in does not wait for this list.
    refreshResources();
  });

  return { refreshResources };
}
