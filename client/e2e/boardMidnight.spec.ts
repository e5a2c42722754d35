import { addDays } from '@turnwell/domain';
import { expect, getGroup, test, TODAY } from './support';
import { callNext, getNowServing, TV } from './support/waitingRoom';

const REFETCH_INTERVAL_MS = 30_000;

test('a lobby left open across midnight keeps a running queue, then shows the new day', async ({
  server,
  clinic,
  openDevice,
}) => {
  const date = addDays(TODAY, 1);
  const firstDaySchedule = await clinic.addSchedule();
  const secondDaySchedule = await clinic.addSchedule({ date });
  await clinic.addSchedule({ doctorId: (await clinic.addDoctor()).id });
  const secondDayDoctor = await clinic.addDoctor({ displayName: 'Dr Zara Khan' });
  await clinic.addSchedule({ date, doctorId: secondDayDoctor.id });
  await clinic.addAppointments(firstDaySchedule, 3, { hasArrived: true });
  await clinic.addAppointments(secondDaySchedule, 2, { hasArrived: true });
  await callNext(clinic, firstDaySchedule);
  await callNext(clinic, firstDaySchedule);

  const lobby = await openDevice('about:blank', TV);
  await lobby.clock.install();
  await lobby.goto(`/lobby/${clinic.id}`);
  const doctorNames = lobby.getByRole('heading', { level: 2 });
  await expect(doctorNames).toHaveText(['Dr Anika Rao', 'Dr Ben Silva']);
  const expectAfterRefetch = (locator, expectedText) =>
    expect(async () => {
      await lobby.clock.fastForward(REFETCH_INTERVAL_MS);
      await expect(locator).toHaveText(expectedText, { timeout: 3000 });
    }).toPass({ timeout: 60_000 });

  // The server's clock cannot advance, so the dates move back. Like midnight, SQL sends no event.
  for (const shiftedDate of [TODAY, date])
    await server.query('update schedules set date = date - 1 where clinic_id = $1 and date = $2', [
      clinic.id,
      shiftedDate,
    ]);
  await expectAfterRefetch(doctorNames, ['Dr Anika Rao', 'Dr Zara Khan']);
  await expect(getNowServing(lobby)).toHaveText('Now serving2');

  await server.query(
    `update schedules set last_called_at = last_called_at - interval '5 hours' where id = $1`,
    [firstDaySchedule.id],
  );
  await expectAfterRefetch(getGroup(getGroup(lobby, 'Dr Anika Rao'), 'Next'), 'Next12');
  await expect(getNowServing(lobby)).toHaveText('Now serving–');
  await callNext(clinic, secondDaySchedule);
  await expect(getNowServing(lobby)).toHaveText('Please go in1');
});
