import sortBy from 'lodash/sortBy';
import { findOnCallProvider } from './careTeam';

/** Sorts `providers` by name, with the on-call number first. */
export function sortProviders(providers) {
  const onCallProvider = findOnCallProvider(providers);
  return sortBy(providers, [
    provider => provider !== onCallProvider,
    provider => provider.name.toLowerCase(),
  ]);
}
