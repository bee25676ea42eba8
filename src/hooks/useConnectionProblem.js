import { useSelector } from 'react-redux';
import { CONNECTION_PROBLEMS } from '../domain/records/syncStatus';

/** Returns the `{title, icon}` of what keeps the phone from the server, or undefined. */
export function useConnectionProblem() {
  return useSelector(state => CONNECTION_PROBLEMS[state.sync.connection]);
}
