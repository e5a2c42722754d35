import { MINUTE_MS, type ReportFigures, type ReportSummary } from '@turnwell/domain';
import type { DateRange } from '@turnwell/domain/inputs';
import { sendRawRequest, sendRequest } from '@/shared/api/client';
import { PATHS } from '@/shared/api/paths';
import { getClinicKey, refreshQueries } from '@/shared/api/queryClient';
import { saveCsvFile } from './saveCsvFile';

export type ReportQuery = DateRange & { doctorId: string | null };

/** A year's export is megabytes, so it may take longer than an ordinary call. */
const EXPORT_TIMEOUT_MS = 5 * MINUTE_MS;

export function fetchReportSummary(clinicId: string, query: ReportQuery): Promise<ReportSummary> {
  return sendRequest('GET', PATHS.reportSummary, { pathParams: { clinicId }, query });
}

export function fetchScheduleSummary(clinicId: string, id: string): Promise<ReportFigures> {
  return sendRequest('GET', PATHS.scheduleSummary, { pathParams: { clinicId, id } });
}

export async function exportAppointments(clinicId: string, query: ReportQuery): Promise<void> {
  // Read as bytes: decoding the text would drop the byte order mark that Excel needs.
  const { data } = await sendRawRequest<ArrayBuffer>('GET', PATHS.reportExport, {
    pathParams: { clinicId },
    query,
    responseType: 'arraybuffer',
    timeout: EXPORT_TIMEOUT_MS,
  });
  void refreshQueries(getClinicKey(clinicId, 'activity'));
  await saveCsvFile(`appointments-${query.fromDate}-to-${query.toDate}.csv`, data);
}
