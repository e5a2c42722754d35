import { once } from 'node:events';
import { get } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { createClinic, expectFailure, expectFieldError, startTestServer } from '#support';
import { exportAppointments } from '../export.service';
import { createSampleDay, DATE } from './sampleDay';

const server = await startTestServer();
const { clinic, owner, otherDoctor } = await createSampleDay(server);
const EXPORT_PATH = '/reports/appointments.csv?fromDate=2025-03-01&toDate=2025-03-31';

const getHeaders = ({ owner }) => ({ Authorization: `Bearer ${owner.sessionToken}` });

async function downloadCsv(clinic, path = EXPORT_PATH) {
  const response = await fetch(`${server.url}/api/clinics/${clinic.id}${path}`, {
    headers: getHeaders(clinic),
  });
  // `response.text()` would strip the byte order mark.
  const text = Buffer.from(await response.arrayBuffer()).toString();
  const { data: rows } = Papa.parse(text, { header: true, skipEmptyLines: true });
  return { headers: response.headers, text, rows };
}

test('the export is a CSV attachment with a byte order mark and clinic times', async () => {
  const { headers, text } = await downloadCsv(clinic, `${EXPORT_PATH}&doctorId=${otherDoctor.id}`);
  expect(headers.get('Content-Type')).toBe('text/csv; charset=utf-8');
  expect(headers.get('Content-Disposition')).toMatch(
    /^attachment; filename="?appointments-2025-03-01-to-2025-03-31\.csv/,
  );
  expect(text.split('\r\n')).toEqual([
    '\uFEFFDate,Schedule start,Doctor,Token,Patient,Phone,Age,Sex,Status,Outcome,Priority,Arrived,Called,Finished',
    "2025-03-10,04:00,Dr Ben Silva,1,Asha Perera,'0771234567,0,Female,Finished,Seen,Normal,2025-03-10 03:53:00,2025-03-10 03:58:00,2025-03-10 04:18:00",
    '',
  ]);
  expect((await owner.get('/activity')).items[0]).toMatchObject({
    action: 'appointments_exported',
    byUserId: owner.userId,
    details: { fromDate: '2025-03-01', toDate: '2025-03-31', doctorName: 'Dr Ben Silva' },
  });
});

test('rows are in schedule and token order, with the outcomes of the report', async () => {
  const { rows } = await downloadCsv(clinic);
  expect(rows.map((row) => `${row.Token} ${row.Status}: ${row.Outcome}`)).toEqual([
    '1 Finished: Seen',
    '1 Finished: Seen',
    '2 Finished: Seen',
    '3 Cancelled: Came but not seen',
    '4 Finished: Seen',
    '5 Finished: Seen',
    '6 No show: Came but not seen',
    '7 No show: Came but not seen',
    '8 Cancelled: Cancelled',
    '9 Cancelled: Did not come',
    '10 Cancelled: Did not come',
  ]);
});

test('text in any script is preserved, and no cell starts a formula', async () => {
  const expectedCellsByName = {
    'فاطمة الزهراء': 'فاطمة الزهراء',
    'प्रिया शर्मा': 'प्रिया शर्मा',
    'O\'Neil, Mary-Ann "May"': 'O\'Neil, Mary-Ann "May"',
    '=1+1': "'=1+1",
    '+1': "'+1",
    '-1': "'-1",
    '@SUM(A1)': "'@SUM(A1)",
    '＝1+1': "'＝1+1",
    '=1+1\n=2+2': "'=1+1\n'=2+2",
    'Ann;=1+1;': "Ann;'=1+1;",
  };
  const clinic = await createClinic(server);
  const doctor = await clinic.addDoctor({ displayName: '=A1' });
  const schedule = await clinic.addSchedule({ date: DATE, doctorId: doctor.id });
  await clinic.addAppointments(
    schedule,
    Object.keys(expectedCellsByName).map((name) => ({ name, phone: '+94 77 123 4567' })),
  );
  expect((await downloadCsv(clinic)).rows).toMatchObject(
    Object.values(expectedCellsByName).map((cell) => ({
      Doctor: "'=A1",
      Patient: cell,
      Phone: "'+94 77 123 4567",
    })),
  );
});

test('only an owner exports, and a refused export is not recorded', async () => {
  const { owner, doctor, addMember } = await createClinic(server);
  for (const member of [await addMember('receptionist'), await addMember('doctor', doctor.id)])
    await expectFailure(member.send('GET', EXPORT_PATH), 403, 'forbidden');
  await expectFailure(
    owner.send('GET', `${EXPORT_PATH}&doctorId=${otherDoctor.id}`),
    404,
    'not_found',
  );
  await expectFieldError(owner.send('GET', `/reports/appointments.csv?fromDate=${DATE}`), 'toDate');
  expect((await owner.get('/activity')).items).toEqual([]);
});

/** Starts an export of two dates with one appointment each, and consumes the first date's chunk. */
async function startPartialExport() {
  const { id, owner, addSchedule, addAppointments } = await createClinic(server);
  const toDate = '2025-03-11';
  const [first] = await addAppointments(await addSchedule({ date: DATE }), [
    { name: 'First date' },
  ]);
  const [second] = await addAppointments(await addSchedule({ date: toDate }), [
    { name: 'Second date' },
  ]);
  const scope = {
    ...server.context,
    member: { clinicId: id, userId: owner.userId, role: 'owner' },
  };
  const chunks = await exportAppointments(scope, { fromDate: DATE, toDate });
  await chunks.next();
  expect((await chunks.next()).value).toContain('First date');
  return { owner, chunks, appointments: [first, second] };
}

test('a date is read only when its chunk is requested, and no connection is held meanwhile', async () => {
  const { owner, chunks, appointments } = await startPartialExport();
  const pool = server.context.db.$client;
  await expect.poll(() => pool.totalCount - pool.idleCount).toBe(0);
  await owner.patch(`/appointments/${appointments[1].id}`, { name: 'Corrected name' });
  expect((await chunks.next()).value).toContain('Corrected name');
});

test.each([
  ['later', 0, 1],
  ['earlier', 1, 0],
])(
  'an appointment transferred to the %s date during a download is exported once',
  async (_direction, sourceIndex, targetIndex) => {
    const { owner, chunks, appointments } = await startPartialExport();
    const { id, scheduleId } = appointments[sourceIndex];
    await owner.post(`/schedules/${scheduleId}/transfer`, {
      appointmentIds: [id],
      targetScheduleId: appointments[targetIndex].scheduleId,
    });
    expect((await readText(chunks)).match(/\w+ date/g)).toEqual(['Second date']);
  },
);

test('an aborted download is recorded and logs no error', async () => {
  const clinic = await createClinic(server);
  const request = get(
    `${server.url}/api/clinics/${clinic.id}/reports/appointments.csv?fromDate=2025-01-01&toDate=2025-12-31`,
    { headers: getHeaders(clinic) },
  );
  const [response] = await once(request, 'response');
  response.destroy();
  expect((await clinic.owner.get('/activity')).items).toHaveLength(1);
  expect(server.logLines.join()).not.toContain('internal_error');
});
