import {
  assertDoctorAccess,
  listDates,
  requireFound,
  type DoctorReport,
  type HourlyArrivals,
  type ReportFigures,
  type ReportSummary,
} from '@turnwell/domain';
import { sql, type SQL } from 'drizzle-orm';
import { matchAccessibleSchedules } from '../../models/schedule.sql';
import type { ClinicScope } from '../../shared/context';
import { runTransaction } from '../../shared/database/connection';
import { runQuery } from '../../shared/database/statement';
import { getDoctor } from '../doctors/doctor.service';
import { getSchedule } from '../schedules/schedule.reader';
import { buildReportQuery } from './report.sql';
import type { ReportQuery } from './report.validation';

interface ReportRow {
  figuresByKey: Record<string, ReportFigures>;
  doctors: Omit<DoctorReport, 'figures'>[];
  arrivalCountsByHour: Record<number, number>;
}

async function readReport({ db, member }: ClinicScope, condition: SQL): Promise<ReportRow> {
  // A transaction turns off JIT compilation, which takes longer than this query's execution.
  const [row] = await runTransaction(db, (transaction) =>
    runQuery<ReportRow>(transaction, buildReportQuery(condition, member.timezone)),
  );
  return requireFound(row, 'Report');
}

function listHourlyArrivals(countsByHour: ReportRow['arrivalCountsByHour']): HourlyArrivals[] {
  const hours = Object.keys(countsByHour).map(Number);
  return Array.from({ length: 24 }, (_, hour) => ({
    hour,
    arrivalCount: countsByHour[hour] ?? 0,
  })).slice(Math.min(...hours), Math.max(...hours) + 1);
}

/** Authorizes `doctorId`, and returns a condition on the schedules `s` that a report may include. */
export async function resolveDoctorFilter(
  { db, member }: ClinicScope,
  doctorId: string | undefined,
): Promise<{ condition: SQL; doctorName?: string }> {
  const condition = matchAccessibleSchedules(member);
  if (!doctorId) return { condition };
  const { displayName } = await getDoctor(db, member.clinicId, doctorId);
  assertDoctorAccess(member, doctorId);
  return { condition: sql`${condition} and s.doctor_id = ${doctorId}`, doctorName: displayName };
}

export async function getReportSummary(
  scope: ClinicScope,
  { fromDate, toDate, doctorId }: ReportQuery,
): Promise<ReportSummary> {
  const { condition } = await resolveDoctorFilter(scope, doctorId);
  const { figuresByKey, doctors, arrivalCountsByHour } = await readReport(
    scope,
    sql`${condition} and s.date between ${fromDate} and ${toDate}`,
  );
  return {
    fromDate,
    toDate,
    totals: figuresByKey.totals ?? null,
    doctors: doctors.map((doctor) => ({
      ...doctor,
      figures: requireFound(figuresByKey[doctor.doctorId], 'Doctor figures'),
    })),
    days: listDates(fromDate, toDate).map((date) => ({
      date,
      figures: figuresByKey[date] ?? null,
    })),
    arrivalsByHour: listHourlyArrivals(arrivalCountsByHour),
  };
}

export async function getScheduleSummary(
  scope: ClinicScope,
  scheduleId: string,
): Promise<ReportFigures> {
  const { doctorId } = await getSchedule(scope.db, scope.member.clinicId, scheduleId);
  assertDoctorAccess(scope.member, doctorId);
  const { figuresByKey } = await readReport(scope, sql`s.id = ${scheduleId}`);
  return requireFound(figuresByKey.totals, 'Schedule');
}
