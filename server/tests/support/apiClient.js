import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { assertDocumentedResponse } from './documentedResponses.js';
import { validRecords } from './validationCases.js';

function buildMutation(operation, entityType, entityId, options) {
  return {
    mutationId: randomUUID(),
    operation,
    entityType,
    entityId,
    updatedAt: new Date().toISOString(),
    ...options,
  };
}

/** Returns a create mutation: the type's valid record, overridden by `fields`. */
export function buildCreate(entityType, fields, options) {
  return buildMutation('create', entityType, randomUUID(), {
    fields: { ...validRecords[entityType], ...fields },
    ...options,
  });
}

/** Returns an update mutation that is based on the revision of `record`. */
export function buildUpdate(entityType, record, fields, options) {
  return buildMutation('update', entityType, record.id, {
    baseRevision: record.revision,
    fields,
    ...options,
  });
}

/** Returns a delete mutation. */
export function buildDelete(entityType, record) {
  return buildMutation('delete', entityType, record.id);
}

/** Returns the body of a response, and throws if its status is not 2xx. */
export function requireSuccess({ status, body }) {
  assert(
    status < 300,
    `Expected a 2xx status, got ${status}: ${JSON.stringify(body)}`,
  );
  return body;
}

/** Returns the error code of a response, or its status if it succeeded. */
export function getOutcome({ status, body }) {
  return body?.error?.code ?? status;
}

async function readBody(response) {
  const isJson = response.headers
    .get('Content-Type')
    ?.startsWith('application/json');
  return isJson ? response.json() : Buffer.from(await response.arrayBuffer());
}

/** Returns a client for one device. It checks each response against the OpenAPI definitions. */
export function createApiClient(baseUrl, { token, user } = {}) {
  /** Sends `body` as JSON, or unchanged if it is a Buffer. */
  async function request(method, path, body, headers) {
    const startTime = performance.now();
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body !== undefined && {
          'Content-Type': Buffer.isBuffer(body)
            ? 'image/jpeg'
            : 'application/json',
        }),
        ...headers,
      },
      body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
    });
    const result = {
      status: response.status,
      headers: response.headers,
      body: await readBody(response),
      durationMs: performance.now() - startTime,
    };
    assertDocumentedResponse(method, path, result);
    return result;
  }

  const send = (patientId, mutation) =>
    request('POST', `/patients/${patientId}/entries`, mutation);
  const poll = async () => requireSuccess(await request('GET', '/patients'));

  /** Returns all changes after `since`, and the final cursor. */
  async function pull(patientId, since = 0) {
    const { changes, cursor, hasMore } = requireSuccess(
      await request('GET', `/patients/${patientId}/sync?since=${since}`),
    );
    const rest = hasMore
      ? await pull(patientId, cursor)
      : { changes: [], cursor };
    return { changes: [...changes, ...rest.changes], cursor: rest.cursor };
  }

  async function createRecord(patientId, entityType, fields) {
    return requireSuccess(
      await send(patientId, buildCreate(entityType, fields)),
    ).record;
  }

  return {
    token,
    user,
    request,
    send,
    poll,
    pull,
    createRecord,
    /** Creates a medication and returns a photo record of it, without bytes. */
    async createPhoto(patientId) {
      const { id: medicationId } = await createRecord(patientId, 'medication');
      return createRecord(patientId, 'medicationPhoto', { medicationId });
    },
    async createPatient(fields) {
      return requireSuccess(
        await request('POST', '/patients', {
          id: randomUUID(),
          ...validRecords.patient,
          ...fields,
        }),
      ).id;
    },
    async invite(patientId, email) {
      return requireSuccess(
        await request('POST', `/patients/${patientId}/invitations`, { email }),
      ).record;
    },
    async listRecords(patientId, entityType) {
      const { changes } = await pull(patientId);
      return changes
        .filter(change => change.entityType === entityType)
        .map(change => change.record);
    },
    async listNotifications(type) {
      return (await poll()).notifications.filter(
        notification => notification.type === type,
      );
    },
  };
}
