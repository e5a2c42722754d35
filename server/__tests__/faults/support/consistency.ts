import { expect } from 'vitest';

const STATUS_SEQUENCE = ['booked', 'arrived', 'in_consultation', 'finished'];

function createExpectedAppointment({ id, token, patient }, calls) {
  let status = calls.includes(id) ? 'finished' : 'arrived';
  if (id === calls.at(-1)) status = 'in_consultation';
  const history = STATUS_SEQUENCE.slice(0, STATUS_SEQUENCE.indexOf(status) + 1).map(
    (toStatus, index) => [STATUS_SEQUENCE[index - 1] ?? null, toStatus],
  );
  return { id, token, name: patient.name, status, history };
}

async function expectScheduleToMatch({ query }, { scheduleId, bookings, calls }) {
  const appointments = await query(
    `select a.id, a.token, p.name, a.status,
       (select json_agg(json_build_array(from_status, to_status) order by sequence)
        from appointment_events where appointment_id = a.id) as history
     from appointments a join patients p on p.id = a.patient_id
     where a.schedule_id = $1 order by a.token`,
    [scheduleId],
  );
  expect(appointments).toEqual(
    bookings.map((booking) => createExpectedAppointment(booking, calls)),
  );

  // Patients arrive in token order, so a doubled or missed call breaks this prefix.
  const calledIds = calls.filter(Boolean);
  expect(calledIds).toEqual(bookings.slice(0, calledIds.length).map(({ id }) => id));
  expect(
    await query('select booked_count, next_token from schedules where id = $1', [scheduleId]),
  ).toEqual([{ booked_count: bookings.length, next_token: bookings.length + 1 }]);
}

/** The database holds each acknowledged write once, with its history, and nothing else. */
export async function expectDatabaseToMatch(deployment, { ledgers }) {
  for (const ledger of ledgers) await expectScheduleToMatch(deployment, ledger);
  expect(
    await deployment.query('select id from patients except select patient_id from appointments'),
  ).toEqual([]);
}

export function expectServersRunning({ servers }) {
  for (const { child } of servers)
    expect([child.exitCode, child.signalCode], 'exit code and signal').toEqual([null, null]);
}
