import * as api from '@fishing-permits/domain/api/members';
import { route } from '../../http/route.ts';
import { acceptInvitation } from './accept-invitation.ts';
import { inviteMember, withdrawInvitation } from './invitations.ts';
import { changeRole, leaveOrganization, listMembers } from './members.ts';

export const memberRoutes = [
  route(api.listMembers, listMembers),
  route(api.setMemberRole, (context, call) => changeRole(context, call, call.body)),
  route(api.removeMember, (context, call) => changeRole(context, call, null)),
  route(api.leaveOrganization, leaveOrganization),
  route(api.inviteMember, inviteMember),
  route(api.withdrawInvitation, withdrawInvitation),
  route(api.acceptInvitation, acceptInvitation),
];
