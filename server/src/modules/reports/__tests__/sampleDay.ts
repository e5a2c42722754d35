import { createClinic } from '#support';
import { dayCloseJob } from '../../schedules/dayClose.job';

export const DATE = '2025-03-10';

/** Asia/Kolkata is UTC+05:30, so its hours and dates both differ from UTC's. */
export function createKolkataClinic(server) {
  return createClinic(server, { timezone: 'Asia/Kolkata' });
}

/** Overwrites the instants that the API set with `HH:mm` times on DATE; a null instant stays null. */
async function overwriteTimes(server, { id }, ...times) {
  for (const [index, time] of times.entries()) {
    const column = ['arrived_at', 'started_at', 'finished_at'][index];
    await server.query(
      `update appointments set ${column} = $2 where id = $1 and ${column} is not null`,
      [id, `${DATE}T${time}+05:30`],
    );
  }
}

export async function runDayClose(server, { id }) {
  await server.query(`update schedules set updated_at = '2025-03-10' where id = $1`, [id]);
  await dayCloseJob.run(server.context);
}

/**
 * Dr Anika Rao, 09:00–13:00, 20 seats, closed by day close:
 *
 * | Token | Arrived | Called | Finished | Wait | Consultation | History                  |
 * | 1     | 08:40   | 09:10  | 09:16    | 30   | 6            |                          |
 * | 2     | 08:56   | 09:16  | 09:30    | 20   | 14           |                          |
 * | 3     | 09:05   |        |          |      |              | called, "Not here"       |
 * | 4     | 09:22   | 09:32  | 09:40    | 10   | 8            |                          |
 * | 5     | 09:25   | 10:35  |          | 70   |              | left in consultation     |
 * | 6     | 11:15   |        |          |      |              | call undone              |
 * | 7     | 11:20   |        |          |      |              | set to no_show           |
 * | 8     |         |        |          |      |              | cancelled                |
 * | 9     |         |        |          |      |              | check-in undone          |
 * | 10    |         |        |          |      |              | left booked              |
 *
 * Dr Ben Silva, 04:00–06:00 (the previous date in UTC), 5 seats:
 *
 * | 1     | 03:53   | 03:58  | 04:18    | 5    | 20           |                          |
 */
export async function createSampleDay(server) {
  const clinic = await createKolkataClinic(server);
  const { owner } = clinic;
  const schedule = await clinic.addSchedule({ date: DATE });
  const byToken = [null, ...(await clinic.addAppointments(schedule, 10))];
  const postAction = (action, body) => owner.post(`/schedules/${schedule.id}/${action}`, body);
  const setStatus = ({ id }, status) => owner.post(`/appointments/${id}/status`, { status });
  const callAfter = (token) =>
    postAction('call-next', { expectedNowServingId: byToken[token]?.id ?? null });
  const undoAction = ({ actionId }) => postAction('undo', { actionId });

  for (const appointment of byToken.slice(1, 8)) await setStatus(appointment, 'arrived');
  for (const token of [0, 1, 2]) await callAfter(token);
  await postAction('defer-call', { appointmentId: byToken[3].id });
  await callAfter(4);
  await undoAction(await callAfter(5));
  await setStatus(byToken[7], 'no_show');
  await setStatus(byToken[8], 'cancelled');
  await undoAction(await setStatus(byToken[9], 'arrived'));
  await runDayClose(server, schedule);
  await overwriteTimes(server, byToken[1], '08:40', '09:10', '09:16');
  await overwriteTimes(server, byToken[2], '08:56', '09:16', '09:30');
  await overwriteTimes(server, byToken[3], '09:05');
  await overwriteTimes(server, byToken[4], '09:22', '09:32', '09:40');
  await overwriteTimes(server, byToken[5], '09:25', '10:35');
  await overwriteTimes(server, byToken[6], '11:15');
  await overwriteTimes(server, byToken[7], '11:20');

  const otherDoctor = await clinic.addDoctor();
  const otherSchedule = await clinic.addSchedule({
    doctorId: otherDoctor.id,
    date: DATE,
    startTime: '04:00',
    endTime: '06:00',
    capacity: 5,
  });
  const [appointment] = await clinic.addAppointments(otherSchedule, [
    { name: 'Asha Perera', phone: '0771234567', age: 0, sex: 'female' },
  ]);
  for (const status of ['arrived', 'in_consultation', 'finished'])
    await setStatus(appointment, status);
  await overwriteTimes(server, appointment, '03:53', '03:58', '04:18');
  return { clinic, owner, schedule, otherDoctor, otherSchedule };
}
