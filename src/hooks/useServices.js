import { useContext } from 'react';
import { DependencyContext } from '../context/contexts';

/** Returns the services of `createServices`. */
export function useServices() {
  return useContext(DependencyContext).services;
}
