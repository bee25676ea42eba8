import { randomUUID } from 'node:crypto';
import { addMinutes } from '../../src/domain/time.js';
import { createSession } from '../../src/services/sessions.js';
import { createApiClient, requireSuccess } from './apiClient.js';
import { JPEG_BYTES } from './validationCases.js';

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

  /** Requests a sign-in code and returns it from the caught e-mail. */
  async function requestCode(email) {
    requireSuccess(await anonymous.request('POST', '/auth/code', { email }));
    return /\d{6}/.exec(listEmails(email.trim().toLowerCase()).at(-1).text)[0];
  }

  return {
    anonymous,
    requestCode,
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

    /** Adds an uploaded photo, a dose log and an invitation to a patient. Returns the photo. */
    async addContent(owner, patientId) {
      const photo = await owner.createPhoto(patientId);
      await owner.request(
        'PUT',
        `/patients/${patientId}/photos/${photo.id}`,
        JPEG_BYTES,
      );
      await owner.createRecord(patientId, 'doseLog');
      await owner.invite(patientId, createEmailAddress());
      return photo;
    },

    /** Signs in with an e-mailed code. */
    async signIn(email, deviceToken = randomUUID()) {
      const code = await requestCode(email);
      const response = await anonymous.request('POST', '/auth/verify', {
        email,
        code,
        deviceToken,
      });
      return createApiClient(url, requireSuccess(response));
    },

    advanceMinutes: minuteCount =>
      clock.setNow(addMinutes(clock.getNow(), minuteCount)),
    advanceDays: dayCount =>
      clock.setNow(addMinutes(clock.getNow(), dayCount * 24 * 60)),
  };
}
