import {
  assertDoctorAccess,
  DomainError,
  getDoctorRestriction,
  requireFound,
  type RoomRequest,
} from '@turnwell/domain';
import { eq } from 'drizzle-orm';
import { schedules } from '../../models/schedule.model';
import type { Member } from '../../shared/context';
import type { Database } from '../../shared/database/connection';
import { parseId, requireMember, requireSession } from '../../shared/http/route';
import { findSession } from '../auth/session.service';
import { getBoard, getLobby } from '../board/board.service';
import { getTicket } from '../tickets/ticket.service';
import { getDoctorChannel, getTicketChannel } from './socket.channels';
import type { RoomGrant } from './socket.types';

/** Events go to the canonical room name, so any other spelling of an id is not found. */
function requireCanonicalId(text: string | undefined): string {
  return requireFound(parseId(text) === text ? text : null, 'Room');
}

function grantStaffRoom(member: Member, room: string): RoomGrant {
  const doctorId = getDoctorRestriction(member);
  return { clinicId: member.clinicId, channel: doctorId ? getDoctorChannel(doctorId, room) : room };
}

/** Authorizes a room like the matching HTTP read, and throws that read's error. */
export async function authorizeRoom(
  db: Database,
  sessionToken: string | null,
  { room, displayKey }: RoomRequest,
): Promise<RoomGrant> {
  const [kind, firstPart = '', ...otherParts] = room.split(':');
  if (otherParts.length !== (kind === 'board' ? 1 : 0))
    throw new DomainError('not_found', 'Room not found');

  if (kind === 'ticket') {
    const { clinicId } = (await getTicket(db, firstPart)).board;
    return { clinicId, channel: getTicketChannel(clinicId) };
  }

  const id = requireCanonicalId(firstPart);
  if (kind === 'schedule') {
    const [schedule] = await db
      .select({ clinicId: schedules.clinicId, doctorId: schedules.doctorId })
      .from(schedules)
      .where(eq(schedules.id, id));
    const session = requireSession(await findSession(db, sessionToken, schedule?.clinicId ?? null));
    const { doctorId } = requireFound(schedule, 'Schedule');
    const member = requireMember(session);
    assertDoctorAccess(member, doctorId);
    return grantStaffRoom(member, room);
  }

  const session = await findSession(db, sessionToken, id);
  if (kind === 'clinic') return grantStaffRoom(requireMember(session), room);
  if (kind === 'board')
    await getBoard({ db, session }, id, requireCanonicalId(otherParts[0]), displayKey);
  else if (kind === 'lobby') await getLobby({ db, session }, id, displayKey);
  else throw new DomainError('not_found', 'Room not found');
  return { clinicId: id, channel: room };
}
