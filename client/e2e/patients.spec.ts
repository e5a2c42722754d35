import { addDays } from '@turnwell/domain';
import {
  auditScreen,
  expect,
  getButton,
  getChoice,
  getField,
  getGroup,
  getText,
  openTab,
  test,
  TODAY,
} from './support';
import { dropResponse, interceptBookings, listAppointments } from './support/bookings';

let schedule, patientId;

test.beforeEach(async ({ clinic }) => {
  schedule = await clinic.addSchedule();
  const [appointment] = await clinic.addAppointments(schedule, [
    {
      name: 'Chloé Moreau',
      phone: '077 123 4567',
      age: 34,
      note: 'Asthma review',
      hasArrived: true,
    },
    { name: 'Omar Hassan' },
  ]);
  patientId = appointment.patientId;
  for (const status of ['in_consultation', 'finished'])
    await clinic.owner.post(`/appointments/${appointment.id}/status`, { status });
});

test('a receptionist finds a patient and books them again, once despite a lost response', async ({
  clinic,
  openDevice,
}) => {
  const laterSchedule = await clinic.addSchedule({ date: addDays(TODAY, 90) });
  const page = await openDevice('/', { member: await clinic.addMember('receptionist') });
  await openTab(page, 'More');
  await getButton(page, /^Patients/).click();
  await expect(getButton(page, /Chloé Moreau/)).toContainText('34 y · 077 123 4567 · Last visit');
  await auditScreen(page, 'patients');
  await getField(page, 'Name or phone').fill('nobody');
  await expect(getText(page, 'No patient found')).toBeVisible();
  await getField(page, 'Name or phone').fill('moreau chloe');
  await getButton(page, /Chloé Moreau/).click();
  await page.reload();
  await expect(getButton(page, /Asthma review/)).toContainText('Finished');
  await expect(getButton(page, 'Erase patient')).toBeHidden();

  await interceptBookings(page, dropResponse);
  await getButton(page, 'Book again').click();
  await getChoice(page, /0\/20 booked/).click();
  await auditScreen(page, 'book-again');
  await getButton(page, 'Save').click();
  await getButton(page, 'Retry').click();
  await expect(getGroup(page, 'Token')).toContainText('Booked1Chloé Moreau');
  await getButton(page, 'Done').click();
  await expect(getText(page, '2 appointments')).toBeVisible();
  expect(await listAppointments(clinic, laterSchedule)).toMatchObject([{ patientId }]);
});

test('a doctor finds only their own patients and visits', async ({ clinic, openDevice }) => {
  const doctor = await clinic.addDoctor();
  const page = await openDevice('/patients', {
    member: await clinic.addMember('doctor', doctor.id),
  });
  await expect(getText(page, 'No patients yet')).toBeVisible();
  await clinic.addAppointments(await clinic.addSchedule({ doctorId: doctor.id }), [{ patientId }]);
  await expect(getButton(page, /Chloé Moreau/)).toContainText('Not seen yet');
  await expect(getText(page, 'Omar Hassan')).toBeHidden();
  await getButton(page, /Chloé Moreau/).click();
  await expect(getButton(page, /Token 1/)).toHaveText([/Dr Ben Silva/]);
});

test('an owner erases a patient, but not one with an open appointment', async ({
  clinic,
  openDevice,
}) => {
  const page = await openDevice('/patients', { member: clinic.owner });
  await getButton(page, /Omar Hassan/).click();
  await expect(getText(page, 'first finish or cancel')).toBeVisible();
  await expect(getButton(page, 'Erase patient')).toBeDisabled();
  await getButton(page, 'Back').click();

  await getButton(page, /Chloé Moreau/).click();
  await expect(getButton(page, 'Erase patient')).toBeEnabled();
  await auditScreen(page, 'patient-detail');
  await getButton(page, 'Erase patient').click();
  await auditScreen(page, 'patient-erase');
  await getButton(page, 'Erase for good').click();
  await expect(getButton(page, /Omar Hassan/)).toBeVisible();
  await expect(getText(page, 'Chloé')).toBeHidden();
  expect((await listAppointments(clinic, schedule)).at(-1)).toMatchObject({
    status: 'finished',
    note: null,
    patient: { name: 'Erased patient', phone: null, age: null },
  });
});
