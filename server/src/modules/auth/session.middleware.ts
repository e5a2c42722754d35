import type { RequestHandler } from 'express';
import type { Database } from '../../shared/database/connection';
import { parseId } from '../../shared/http/route';
import { findSession, renewSession } from './session.service';

const BEARER_TOKEN = /^Bearer (\S+)$/i;
const CLINIC_ID_SEGMENT = /^(?:\/public)?\/clinics\/([^/]+)/i;

/** Sets `response.locals.session`, with the membership in the clinic that the path names. */
export function createSessionLoader(db: Database): RequestHandler {
  return async (request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    const sessionToken = BEARER_TOKEN.exec(request.headers.authorization ?? '')?.[1] ?? null;
    const clinicId = parseId(CLINIC_ID_SEGMENT.exec(request.path)?.[1]) ?? null;
    const session = await findSession(db, sessionToken, clinicId);
    if (session?.isRenewalDue) await renewSession(db, session.id);
    if (session?.member) {
      response.setHeader('X-Clinic-Id', session.member.clinicId);
      response.setHeader('X-Clinic-Role', session.member.role);
    }
    response.locals.session = session;
    next();
  };
}
