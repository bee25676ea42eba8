import { formatCount, joinSentences } from '../format/text';

const REVOCATIONS = {
  account_deleted: {
    title: 'Your account was deleted',
    cause: 'The account that was signed in here has been deleted.',
  },
  signed_out_remotely: {
    title: 'This phone was signed out',
    cause:
      'Someone chose “Sign out my other phones” on another phone with this account.',
  },
};

// A notice of app version 1 has no `unsentDoseCount`.
function describeLostDoses(unsentDoseCount) {
  if (unsentDoseCount === undefined) {
    return 'Tell the family about any dose you gave.';
  }
  return unsentDoseCount === 0
    ? 'No dose was among them.'
    : `That includes ${formatCount(unsentDoseCount, 'dose')}. Tell the family what you gave or skipped.`;
}

function describeUnsent({ unsentCount, unsentDoseCount }) {
  return (
    unsentCount > 0 &&
    `${formatCount(unsentCount, 'unsent entry', 'unsent entries')} could not be delivered. ${describeLostDoses(unsentDoseCount)}`
  );
}

const LEFTOVER_EVENTS =
  'Its events are still in your calendar. Allow calendar access in device settings, or delete them in your calendar app.';

const DESCRIBERS = {
  patientRemoved: (notice, { openPatientName, hasLeftoverEvents }) => ({
    icon: 'account-off-outline',
    title: `You’re no longer on ${openPatientName ? 'another' : 'a'} child’s team`,
    message: joinSentences([
      openPatientName && `Nothing has changed for ${openPatientName}.`,
      'You were taken off that team, or its owner deleted the child’s information.',
      hasLeftoverEvents
        ? `It is no longer in this app. ${LEFTOVER_EVENTS}`
        : 'It is no longer on this phone.',
      describeUnsent(notice),
    ]),
  }),
  unsentLost: notice => ({
    icon: 'cloud-alert-outline',
    title: 'Not sent while you were off a team',
    message: describeUnsent(notice),
  }),
  sessionRevoked: (notice, { hasLeftoverEvents }) => ({
    icon: 'cellphone-remove',
    title: REVOCATIONS[notice.revocationReason].title,
    message: joinSentences([
      REVOCATIONS[notice.revocationReason].cause,
      hasLeftoverEvents
        ? `Goldcrest removed its information and reminders from this phone. ${LEFTOVER_EVENTS}`
        : 'Goldcrest removed its information, reminders and calendar events from this phone.',
      describeUnsent(notice),
    ]),
  }),
  serverRestored: () => ({
    tone: 'warning',
    icon: 'backup-restore',
    title: 'Goldcrest was restored from a backup',
    message:
      'Recent entries and team changes may be missing. Check with the other caregivers before you give a dose.',
  }),
  storage: ({ message }) => ({
    tone: 'error',
    icon: 'content-save-alert-outline',
    title: 'A problem with saved information',
    message,
  }),
};

/**
 * Returns `{tone, icon, title, message}` for a notice that belongs to no patient on this phone.
 * @param {{openPatientName?: string, hasLeftoverEvents: boolean}} context
 */
export function describeAccountNotice(notice, context) {
  return {
    tone: notice.unsentCount > 0 ? 'warning' : 'info',
    ...DESCRIBERS[notice.type](notice, context),
  };
}
