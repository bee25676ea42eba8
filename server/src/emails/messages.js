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

/** Returns the fever alert e-mail. It gives `measuredAt` in the patient's time zone. */
export function createFeverEmail({ patient, measuredAt }) {
  const firstName = formatPatientName(patient);
  const localTime = new Date(measuredAt).toLocaleString('en-US', {
    timeZone: patient.timeZone,
    weekday: 'long',
    month: 'long',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  });
  const message = renderEmail({
    subject: `Fever alert for ${firstName}`,
    paragraphs: [
      `A caregiver logged a fever for ${firstName}, measured on ${localTime}.`,
      'Follow your care team’s instructions. Open Goldcrest for the details and the number to call.',
    ],
  });
  return { ...message, isUrgent: true };
}
