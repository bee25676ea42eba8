const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/**
 * The `points` allowed in `duration` seconds, and the `cause` that a refusal tells the user.
 *
 * An address's limits per network are lower than its totals, so that one other network cannot use
 * them up. A guess costs one point for each code that it is compared with, so the chance to guess
 * an address's code is at most 1 in 10,000 a day, however many codes were sent.
 */
export const RATE_LIMITS = {
  // All families on a hospital's network share one IP address.
  signInPerNetwork: {
    points: 1000,
    duration: 15 * MINUTE,
    cause: 'There were too many sign-in tries on this network.',
  },
  codesPerEmailAndNetwork: {
    points: 5,
    duration: 15 * MINUTE,
    cause: 'Several codes were just sent to this address. Use one of them.',
  },
  dailyCodesPerEmailAndNetwork: {
    points: 20,
    duration: DAY,
    cause: 'Too many codes were requested on this network today.',
  },
  codesPerEmail: {
    points: 10,
    duration: 10 * MINUTE,
    cause: 'Several codes were just sent to this address. Use one of them.',
  },
  dailyCodesPerEmail: {
    points: 100,
    duration: DAY,
    cause:
      'Too many codes were sent to this address today. A passkey still works.',
  },
  guessesPerEmailAndNetwork: {
    points: 40,
    duration: DAY,
    cause:
      'Too many codes were tried for this address on this network. Another network or a passkey still works.',
  },
  guessesPerEmail: {
    points: 100,
    duration: DAY,
    cause: 'Too many codes were tried for this address. A passkey still works.',
  },
  invitationsPerUser: {
    points: 30,
    duration: DAY,
    cause: 'You have sent as many invitations as one day allows.',
  },
  invitationsPerUserAndEmail: {
    points: 5,
    duration: HOUR,
    cause: 'You have just sent several invitations to this address.',
  },
  // An offline backlog of 2,000 records fits in one window.
  writesPerUser: {
    points: 3000,
    duration: 5 * MINUTE,
    cause: 'Too many changes were sent in a short time.',
  },
};
