import { object } from 'yup';
import { base } from '../edits.ts';
import { email, flag, id, line, listOf, plain, timestamp } from '../schemas/fields.ts';
import { role } from '../schemas/profile.ts';
import { endpoint, nothing, orgAndIdParams, orgParams } from './endpoint.ts';

const ofSeller = { access: 'admin', params: orgParams, response: nothing } as const;
const ofOne = { ...ofSeller, params: orgAndIdParams } as const;

export const listMembers = endpoint({
  ...ofSeller,
  method: 'GET',
  path: '/orgs/:orgId/members',
  summary: 'List a seller’s admins and inspectors, and its open invitations',
  response: object({
    members: listOf(object({ id, displayName: plain, email: plain, role }).required()),
    invitations: listOf(
      object({
        id,
        email: plain,
        role,
        expiresAt: timestamp,
        /** Null if the sender is no longer an admin. */
        senderName: plain.nullable(),
        /** Its links work only once it has been sent again. */
        isPaused: flag,
      }).required(),
    ),
  }),
});

export const setMemberRole = endpoint({
  ...ofOne,
  method: 'PUT',
  path: '/orgs/:orgId/members/:id',
  summary: 'Change a member’s role',
  body: object({ role, base }),
});

export const removeMember = endpoint({
  ...ofOne,
  method: 'DELETE',
  path: '/orgs/:orgId/members/:id',
  summary: 'Remove a member, who may be the caller',
});

export const leaveOrganization = endpoint({
  ...ofSeller,
  method: 'DELETE',
  path: '/orgs/:orgId/membership',
  summary: 'End the caller’s own membership',
  access: 'member',
});

export const inviteMember = endpoint({
  ...ofSeller,
  method: 'POST',
  path: '/orgs/:orgId/invitations',
  summary: 'Mail an invitation. An open one to that address is renewed, and its links keep working',
  body: object({ email, role }),
});

export const withdrawInvitation = endpoint({
  ...ofOne,
  method: 'DELETE',
  path: '/orgs/:orgId/invitations/:id',
  summary: 'Withdraw an invitation',
});

export const acceptInvitation = endpoint({
  method: 'POST',
  path: '/accept-invitation',
  summary: 'Join an organization by the token in an invitation’s link',
  access: 'user',
  body: object({ token: line }),
  response: object({ orgId: id, role }),
});
