import { selectSessionStatus, selectUser } from '.';

/** Returns signedOut, onboarding (signed in without a display name) or signedIn. */
export function selectAccessLevel(state) {
  if (selectSessionStatus(state) !== 'signedIn') {
    return 'signedOut';
  }
  return selectUser(state).displayName ? 'signedIn' : 'onboarding';
}
