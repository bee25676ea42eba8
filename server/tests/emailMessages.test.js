import { expect, test } from 'vitest';
import {
  createFeverEmail,
  createInvitationEmail,
} from '../src/emails/messages.js';

function createInvitation({
  displayName = 'Dana',
  email = 'dana@example.com',
  name = 'Sam',
}) {
  return createInvitationEmail({
    inviter: { displayName, email },
    patient: { name },
    lifetimeDays: 14,
  });
}

test.each([
  ['Grandma Rose', 'Grandma Rose'],
  ['Dr. O’Neil-Díaz', 'Dr. O’Neil-Díaz'],
  ['美咲', '美咲'],
  ['Dana call 555-0100', 'Dana call'],
  ['Your account is locked so reply today', 'Your account'],
  ['Dana\r\nBcc: x@example.org', 'Dana'],
  ['https://example.org/reset', 'A caregiver'],
  ['example.org', 'A caregiver'],
  ['<a href="//example.org">Dana</a>', 'A caregiver'],
  ['x'.repeat(60), 'A caregiver'],
])('an invitation shows the display name %j as %j', (displayName, expected) => {
  expect(createInvitation({ displayName }).subject).toBe(
    `${expected} (dana@example.com) invited you to help care for Sam`,
  );
});

test.each(['www.example.org', '+1-555-0100'])(
  'an invitation omits the child’s name %j',
  name => {
    expect(JSON.stringify(createInvitation({ name }))).not.toContain(name);
  },
);

test('an invitation’s HTML escapes the inviter’s address', () => {
  expect(createInvitation({ email: "o'neil@example.com" }).html).toContain(
    'o&#39;neil@example.com',
  );
});

test('a fever e-mail is urgent', () => {
  const patient = { name: 'Sam', timeZone: 'UTC' };

  expect(
    createFeverEmail({ patient, title: 'Fever alert for', body: '' }).isUrgent,
  ).toBe(true);
});
