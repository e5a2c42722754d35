import {
  invitationAcceptanceSchema,
  invitationSchema,
  parseInput,
  staffUpdateSchema,
} from '@turnwell/domain/inputs';
import { matchedData } from 'express-validator';
import { pageValidation } from '../../shared/http/pagination';
import { defineClinicRoute, definePublicRoute } from '../../shared/http/route';
import { createAttemptController, getEmail } from '../auth/attempt.controller';
import { acceptInvitation } from './invitation.service';
import {
  inviteStaffMember,
  listStaff,
  removeStaffMember,
  resendInvitation,
  updateStaffMember,
} from './staff.service';

export const staffRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/auth/invitations/accept',
    controller: createAttemptController(invitationAcceptanceSchema, getEmail, acceptInvitation),
  }),
  defineClinicRoute({
    method: 'get',
    path: '/staff',
    permission: 'manageClinic',
    validation: pageValidation,
    controller: (scope, request) => listStaff(scope, matchedData(request)),
  }),
  defineClinicRoute({
    method: 'post',
    path: '/staff',
    permission: 'manageClinic',
    status: 201,
    controller: (scope, { body }) => inviteStaffMember(scope, parseInput(invitationSchema, body)),
  }),
  defineClinicRoute({
    method: 'patch',
    path: '/staff/:id',
    permission: 'manageClinic',
    controller: (scope, { params, body }) =>
      updateStaffMember(scope, params.id, parseInput(staffUpdateSchema, body)),
  }),
  defineClinicRoute({
    method: 'delete',
    path: '/staff/:id',
    permission: 'manageClinic',
    controller: (scope, { params }) => removeStaffMember(scope, params.id),
  }),
  defineClinicRoute({
    method: 'post',
    path: '/staff/:id/resend-invitation',
    permission: 'manageClinic',
    controller: (scope, { params }) => resendInvitation(scope, params.id),
  }),
];
