import { DomainError, hasPermission, requireFound, type Permission } from '@turnwell/domain';
import { idSchema } from '@turnwell/domain/inputs';
import type { Request, Response } from 'express';
import type { ValidationChain } from 'express-validator';
import type { ClinicScope, Member, Session, UserScope, VisitorScope } from '../context';
import { runValidation } from './validation';

const CLINIC_PATH = '/clinics/:clinicId';

export type ApiRequest = Request<
  Record<'id' | 'clinicId' | 'doctorId' | 'ticketCode', string>,
  unknown,
  unknown
>;

/** Resolves to the envelope's `data`, unless it sends the response itself. */
export type Controller<Scope> = (
  scope: Scope,
  request: ApiRequest,
  response: Response,
) => Promise<unknown>;

interface RouteOptions<Scope> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  status?: 201;
  /** Checks of the query string and headers. The controller parses the body with a domain schema. */
  validation?: ValidationChain[];
  controller: Controller<Scope>;
}

/** A route whose controller includes authorization and validation. `path` is relative to `/api`. */
export type Route = RouteOptions<VisitorScope>;

export function requireSession(session: Session | null): Session {
  if (!session)
    throw new DomainError('unauthenticated', 'Session token is missing, revoked or expired');
  return session;
}

export function requireMember(session: Session | null): Member {
  const { member } = requireSession(session);
  if (!member) throw new DomainError('not_a_member', 'No active membership in this clinic');
  return member;
}

/** The canonical form of `text`, or undefined when it is not a UUID. */
export function parseId(text: unknown): string | undefined {
  return text === undefined ? undefined : idSchema.safeParse(text).data;
}

function normalizePathIds({ params }: ApiRequest): void {
  for (const name of ['id', 'clinicId', 'doctorId'] as const) {
    if (name in params)
      params[name] = requireFound(parseId(params[name]), `Resource of path parameter ${name}`);
  }
}

function defineRoute<Scope>(
  options: RouteOptions<Scope>,
  authorize: (scope: VisitorScope) => Scope,
): Route {
  return {
    ...options,
    controller: async (visitorScope, request, response) => {
      normalizePathIds(request);
      const scope = authorize(visitorScope);
      if (options.validation) await runValidation(options.validation, request);
      request.body ??= {};
      return options.controller(scope, request, response);
    },
  };
}

export function definePublicRoute(options: RouteOptions<VisitorScope>): Route {
  return defineRoute(options, (scope) => scope);
}

export function defineUserRoute(options: RouteOptions<UserScope>): Route {
  return defineRoute(options, (scope) => {
    const session = requireSession(scope.session);
    if (!session.hasAccess)
      throw new DomainError('not_a_member', 'Account has no active membership');
    return { ...scope, session };
  });
}

/** A route under `/clinics/:clinicId`, open to every active member unless `permission` is given. */
export function defineClinicRoute({
  permission,
  ...options
}: RouteOptions<ClinicScope> & { permission?: Permission }): Route {
  return defineRoute({ ...options, path: CLINIC_PATH + options.path }, (scope) => {
    const member = requireMember(scope.session);
    if (permission && !hasPermission(member.role, permission)) {
      throw new DomainError('forbidden', `Role ${member.role} lacks permission ${permission}`);
    }
    return { member, ...scope };
  });
}
