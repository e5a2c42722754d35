import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { defineClinicRoute } from '../../shared/http/route';
import { doctorIdValidation } from '../../shared/http/validation';
import { exportAppointments } from './export.service';
import { getReportSummary, getScheduleSummary } from './report.service';
import { parseReportQuery } from './report.validation';

function ignoreClientDisconnect(error: NodeJS.ErrnoException): void {
  if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
}

export const reportRoutes = [
  defineClinicRoute({
    method: 'get',
    path: '/reports/summary',
    permission: 'readReports',
    validation: [doctorIdValidation],
    controller: (scope, request) => getReportSummary(scope, parseReportQuery(request)),
  }),
  defineClinicRoute({
    method: 'get',
    path: '/reports/appointments.csv',
    permission: 'manageClinic',
    validation: [doctorIdValidation],
    controller: async (scope, request, response) => {
      const query = parseReportQuery(request);
      const chunks = await exportAppointments(scope, query);
      response.attachment(`appointments-${query.fromDate}-to-${query.toDate}.csv`);
      await pipeline(Readable.from(chunks), response).catch(ignoreClientDisconnect);
    },
  }),
  defineClinicRoute({
    method: 'get',
    path: '/schedules/:id/summary',
    controller: (scope, { params }) => getScheduleSummary(scope, params.id),
  }),
];
