import {
  parseInput,
  passwordChangeSchema,
  profileSchema,
  resetConfirmationSchema,
  resetRequestSchema,
  signInSchema,
} from '@turnwell/domain/inputs';
import { definePublicRoute, defineUserRoute, requireSession } from '../../shared/http/route';
import { getAccount, signIn, updateProfile } from './account.service';
import { createAttemptController, getEmail } from './attempt.controller';
import { changePassword, confirmPasswordReset, requestPasswordReset } from './password.service';
import { revokeSession } from './session.service';

export const authRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/auth/sign-in',
    controller: createAttemptController(signInSchema, getEmail, signIn),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/sign-out',
    // Not a user route: an account that has lost every membership can still sign out.
    controller: (scope) => revokeSession({ ...scope, session: requireSession(scope.session) }),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/password-reset',
    controller: (scope, { body }) =>
      requestPasswordReset(scope, parseInput(resetRequestSchema, body)),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/password-reset/confirm',
    controller: createAttemptController(resetConfirmationSchema, getEmail, confirmPasswordReset),
  }),
  defineUserRoute({
    method: 'get',
    path: '/me',
    controller: ({ db, session }) => getAccount(db, session.userId),
  }),
  defineUserRoute({
    method: 'patch',
    path: '/me',
    controller: (scope, { body }) => updateProfile(scope, parseInput(profileSchema, body)),
  }),
  defineUserRoute({
    method: 'post',
    path: '/me/password',
    controller: createAttemptController(
      passwordChangeSchema,
      (_input, { session }) => session.userId,
      changePassword,
    ),
  }),
];
