import { getFirstName, toPlainName } from '../domain/people.js';
import { renderEmail } from './renderEmail.js';

// E-mail holds no diagnosis, drug, note or reading, and only the patient's first name.

function formatPatientName({ name }) {
  return toPlainName(getFirstName(name)) ?? 'a child';
}

/** Returns the e-mail that carries a sign-in code. */
export function createSignInCodeEmail({ code, lifetimeMinutes }) {
  return renderEmail({
    subject: `Your Goldcrest code is ${code}`,
    paragraphs: [
      `Enter ${code} in the Goldcrest app to sign in. It works once, for ${lifetimeMinutes} minutes.`,
      'If you did not ask for a code, you can ignore this e-mail. Never share the code with anyone.',
    ],
  });
}

/** Returns the e-mail that invites a person to a care team. Only the inviter's address is verified. */
export function createInvitationEmail({ inviter, patient, lifetimeDays }) {
  const inviterName = toPlainName(inviter.displayName) ?? 'A caregiver';
  const invitation = `${inviterName} (${inviter.email}) invited you to help care for ${formatPatientName(patient)}`;
  return renderEmail({
    subject: invitation,
    paragraphs: [
      `${invitation} in Goldcrest, a free app in which a family shares a child’s care.`,
      'Open the Goldcrest app, sign in with this e-mail address, and tap Accept.',
      `The invitation is open for ${lifetimeDays} days. If you did not expect it, you can ignore this e-mail.`,
    ],
  });
}

/** Returns the e-mail form of a fever notification. The patient's name completes `title`. */
export function createFeverEmail({ patient, title, body }) {
  const message = renderEmail({
    subject: `${title} ${formatPatientName(patient)}`,
    paragraphs: [
      body,
      'Open Goldcrest for the latest readings and the number to call.',
    ],
  });
  return { ...message, isUrgent: true };
}
