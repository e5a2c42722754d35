import { expect, getChoice, getField, getText, test } from './support';
import { callNext } from './support/waitingRoom';

const LONG_NAME =
  'Dr Maximiliana Wickramasinghe-Fernando de Albuquerque Montgomery-Featherstonehau';

test("a long doctor's name hides neither a patient's phone nor the selected queue", async ({
  clinic,
  openDevice,
}) => {
  const doctor = await clinic.addDoctor({ displayName: LONG_NAME });
  const earlySchedule = await clinic.addSchedule({ doctorId: doctor.id, startTime: '08:00' });
  await clinic.addAppointments(earlySchedule, [{ name: 'Mei Chen', phone: '07700900102' }]);
  const runningSchedule = await clinic.addSchedule();
  await clinic.addAppointments(runningSchedule, 1, { hasArrived: true });
  await callNext(clinic, runningSchedule);

  const page = await openDevice('/', { member: clinic.owner });
  await getField(page, 'Search token, name or phone').fill('mei');
  await expect(getText(page, /^07700900102$/)).toBeInViewport({ ratio: 1 });
  await page.goto('/queue');
  await expect(getChoice(page, /Dr Anika Rao/)).toBeChecked();
  await expect(getChoice(page, /Dr Anika Rao/)).toBeInViewport({ ratio: 0.9 });
});
