import { useContext } from 'react';
import { DependencyContext } from '../context/contexts';

/** Returns the adapters that the entry point passed in. */
export function useAdapters() {
  return useContext(DependencyContext).adapters;
}
