import { randomUUID } from 'node:crypto';
import { addMinutes } from '../../src/domain/time.js';
import { createSession } from '../../src/services/sessions.js';
import { createApiClient, requireSuccess } from './apiClient.js';

/** Returns an address that no other test uses. */
export function createEmailAddress() {
  return `${randomUUID()}@example.com`;
}

/** Returns functions that set up users and teams on a running development server. */
export function createScenarios(server) {
  const { url, database, dependencies, clock, mailCatcher } = server;
  const anonymous = createApiClient(url);
  const listEmails = recipient =>
    mailCatcher.getMessages().filter(message => message.to === recipient);

  /** Signs `user` in on a new device, without the round trip through e-mail. */
  async function addDevice(user) {
    return createApiClient(
      url,
      await createSession(dependencies, { user, deviceToken: randomUUID() }),
    );
  }

  async function createUser(
    displayName = 'Rose',
    email = createEmailAddress(),
  ) {
    return addDevice(
      await database.models.user.create({
        email,
        displayName,
        createdAt: clock.getNow(),
      }),
    );
  }

  async function addCaregiver(owner, patientId, caregiver) {
    const invitation = await owner.invite(patientId, caregiver.user.email);
    requireSuccess(
      await caregiver.request('POST', `/invitations/${invitation.id}/accept`),
    );
    return caregiver;
  }

  return {
    anonymous,
    listEmails,
    addDevice,
    createUser,
    addCaregiver,

    /** Returns a patient with an owner and a caregiver, neither of whom has a pending notification. */
    async createTeam(patientFields) {
      const owner = await createUser('Dana');
      const patientId = await owner.createPatient(patientFields);
      const caregiver = await addCaregiver(
        owner,
        patientId,
        await createUser('Luis'),
      );
      await database.models.notification.destroy({ where: { patientId } });
      return { patientId, owner, caregiver };
    },

    /** Requests a sign-in code and returns it from the caught e-mail. */
    async requestCode(email) {
      requireSuccess(await anonymous.request('POST', '/auth/code', { email }));
      return /\d{6}/.exec(
        listEmails(email.trim().toLowerCase()).at(-1).text,
      )[0];
    },

    advanceMinutes: minuteCount =>
      clock.setNow(addMinutes(clock.getNow(), minuteCount)),
    advanceDays: dayCount =>
      clock.setNow(addMinutes(clock.getNow(), dayCount * 24 * 60)),
  };
}
