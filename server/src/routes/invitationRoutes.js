import { z } from '@hono/zod-openapi';
import { getPatientAccess } from '../middlewares/authentication.js';
import { emailSchema, idSchema } from '../schemas/fields.js';
import {
  patientHeadSchema,
  patientParametersSchema,
} from '../schemas/patients.js';
import { RECORD_SCHEMAS } from '../schemas/sync.js';
import {
  acceptInvitation,
  createInvitation,
  declineInvitation,
  resendInvitation,
  revokeInvitation,
} from '../services/invitations.js';
import { createRouter, defineRoute } from './defineRoute.js';

const invitationResultSchema = z.object({ record: RECORD_SCHEMAS.invitation });
const receivedParametersSchema = z.object({ invitationId: idSchema });
const sentParametersSchema = patientParametersSchema.extend({
  invitationId: idSchema,
});

function getInvitee(context) {
  return {
    invitationId: context.req.valid('param').invitationId,
    userId: context.var.session.userId,
  };
}

export const invitationRoutes = createRouter();

invitationRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/patients/{patientId}/invitations',
    operationId: 'createInvitation',
    tags: ['Invitations'],
    summary: 'Invite a caregiver by e-mail',
    params: patientParametersSchema,
    body: z.strictObject({ email: emailSchema }),
    result: invitationResultSchema,
    errors: ['owner_only', 'already_member', 'quota_exceeded', 'rate_limited'],
  }),
  async context => {
    const { email } = context.req.valid('json');
    const record = await createInvitation(
      context.var.dependencies,
      getPatientAccess(context),
      email,
    );
    return context.json({ record });
  },
);

invitationRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/patients/{patientId}/invitations/{invitationId}/resend',
    operationId: 'resendInvitation',
    tags: ['Invitations'],
    summary: 'Send an invitation again, with a new expiry',
    params: sentParametersSchema,
    result: invitationResultSchema,
    errors: [
      'owner_only',
      'not_found',
      'invitation_not_pending',
      'quota_exceeded',
      'rate_limited',
    ],
  }),
  async context => {
    const { invitationId } = context.req.valid('param');
    const record = await resendInvitation(
      context.var.dependencies,
      getPatientAccess(context),
      invitationId,
    );
    return context.json({ record });
  },
);

invitationRoutes.openapi(
  defineRoute({
    method: 'delete',
    path: '/patients/{patientId}/invitations/{invitationId}',
    operationId: 'revokeInvitation',
    tags: ['Invitations'],
    summary: 'Revoke an invitation',
    params: sentParametersSchema,
    errors: ['owner_only', 'not_found', 'invitation_not_pending'],
  }),
  async context => {
    const { invitationId } = context.req.valid('param');
    await revokeInvitation(
      context.var.dependencies,
      getPatientAccess(context),
      invitationId,
    );
    return context.body(null, 204);
  },
);

invitationRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/invitations/{invitationId}/accept',
    operationId: 'acceptInvitation',
    tags: ['Invitations'],
    summary: 'Accept an invitation to the user’s address',
    params: receivedParametersSchema,
    result: patientHeadSchema,
    errors: ['not_found', 'invitation_expired', 'invitation_not_pending'],
  }),
  async context =>
    context.json(
      await acceptInvitation(context.var.dependencies, getInvitee(context)),
    ),
);

invitationRoutes.openapi(
  defineRoute({
    method: 'post',
    path: '/invitations/{invitationId}/decline',
    operationId: 'declineInvitation',
    tags: ['Invitations'],
    summary: 'Decline an invitation to the user’s address',
    params: receivedParametersSchema,
    errors: ['not_found', 'invitation_not_pending'],
  }),
  async context => {
    await declineInvitation(context.var.dependencies, getInvitee(context));
    return context.body(null, 204);
  },
);
