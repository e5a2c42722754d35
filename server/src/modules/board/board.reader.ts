import { findNowServing, listWaiting, type Board, type Lobby } from '@turnwell/domain';
import { selectBoardSchedule, type BoardCandidate } from '@turnwell/domain/queue';
import { sql, type SQL } from 'drizzle-orm';
import { ACTIVE_ENTRIES, type ActiveEntry } from '../../models/appointment.sql';
import {
  CLINIC_TODAY,
  matchTodaysSchedules,
  PUBLIC_SCHEDULE_COLUMNS,
  SCHEDULE_PROGRESS_COLUMNS,
  toPublicSchedule,
  type PublicScheduleRow,
} from '../../models/schedule.sql';
import type { Database } from '../../shared/database/connection';
import { prepareSelection, type Statement } from '../../shared/database/statement';

export interface ClinicVisibility {
  isPublic: boolean;
  displayKey: string | null;
}

type BoardHeader = Pick<
  Board,
  'clinicId' | 'clinicName' | 'timezone' | 'language' | 'doctorId' | 'doctorName' | 'room'
>;

export interface BoardRow extends BoardHeader, BoardCandidate, PublicScheduleRow {
  entries: ActiveEntry[];
  announcedAt: string | null;
  version: number;
}

const NEXT_TOKEN_COUNT = 3;

/** A BoardRow, from the aliases `s`, `d` and `c`. No column holds patient data. */
export const BOARD_COLUMNS = sql`c.id as "clinicId", c.name as "clinicName", c.timezone, c.language,
  d.id as "doctorId", d.display_name as "doctorName", d.room, ${PUBLIC_SCHEDULE_COLUMNS},
  ${SCHEDULE_PROGRESS_COLUMNS}, ${ACTIVE_ENTRIES} as entries`;

/** The joins are outer: `id` is null in a row without a schedule, and `doctorId` without a doctor. */
function prepareBoardSelection<Parameters extends { clinicId: string }>(
  name: string,
  doctorCondition: SQL,
): Statement<Parameters, BoardRow & ClinicVisibility & { isDoctorActive: boolean }> {
  return prepareSelection(
    name,
    sql`select ${BOARD_COLUMNS}, c.is_public as "isPublic", c.display_key as "displayKey",
        d.active as "isDoctorActive"
      from clinics c
      left join doctors d on d.clinic_id = c.id and ${doctorCondition}
      left join lateral (
        select * from schedules s
        where s.clinic_id = c.id and ${matchTodaysSchedules(CLINIC_TODAY)} offset 0
      ) s on s.doctor_id = d.id
      where c.id = ${sql.placeholder('clinicId')}
      order by d.display_name, d.id, s.date, s.start_time`,
  );
}

const selectDoctorRows = prepareBoardSelection<{ clinicId: string; doctorId: string }>(
  'select_board',
  sql`d.id = ${sql.placeholder('doctorId')}`,
);
const selectLobbyRows = prepareBoardSelection('select_lobby', sql`d.active`);

export function toBoard(header: BoardHeader, row: BoardRow | null, now: string): Board {
  const { clinicId, clinicName, timezone, language, doctorId, doctorName, room } = header;
  const nowServing = row && findNowServing(row.entries);
  return {
    clinicId,
    clinicName,
    timezone,
    language,
    doctorId,
    doctorName,
    room,
    schedule: row && toPublicSchedule(row),
    status: row?.status ?? null,
    delayMinutes: row?.delayMinutes ?? null,
    nowServingToken: nowServing?.token ?? null,
    nextTokens: listWaiting(row?.entries ?? [])
      .slice(0, NEXT_TOKEN_COUNT)
      .map(({ token }) => token),
    calledAt: nowServing && row.announcedAt,
    version: row?.version ?? 0,
    updatedAt: now,
  };
}

function selectBoard(header: BoardHeader, rows: BoardRow[]): Board {
  const now = new Date().toISOString();
  const candidates = rows.filter(({ id, doctorId }) => id && doctorId === header.doctorId);
  return toBoard(header, selectBoardSchedule(candidates, now), now);
}

export async function readBoard(
  db: Database,
  clinicId: string,
  doctorId: string,
): Promise<(ClinicVisibility & { isDoctorActive: boolean; board: Board }) | null> {
  const rows = await selectDoctorRows(db, { clinicId, doctorId });
  const [header] = rows;
  if (!header?.doctorId) return null;
  const { isPublic, displayKey, isDoctorActive } = header;
  return { isPublic, displayKey, isDoctorActive, board: selectBoard(header, rows) };
}

export async function readLobby(
  db: Database,
  clinicId: string,
): Promise<(ClinicVisibility & { lobby: Lobby }) | null> {
  const rows = await selectLobbyRows(db, { clinicId });
  if (!rows[0]) return null;
  const { isPublic, displayKey, clinicName, timezone, language } = rows[0];
  const headersByDoctorId = new Map(rows.filter(({ id }) => id).map((row) => [row.doctorId, row]));
  const boards = [...headersByDoctorId.values()].map((header) => selectBoard(header, rows));
  const updatedAt = new Date().toISOString();
  const lobby = { clinicId, clinicName, timezone, language, boards, updatedAt };
  return { isPublic, displayKey, lobby };
}
