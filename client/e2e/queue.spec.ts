import {
  auditScreen,
  expect,
  getButton,
  getChoice,
  getField,
  getGroup,
  getSheet,
  getText,
  openTab,
  test,
} from './support';

const NAMES = ['Amara Perera', 'Omar Hassan', 'Chloé Moreau'];
let schedule, appointments;

test.beforeEach(async ({ clinic }) => {
  schedule = await clinic.addSchedule();
  appointments = await clinic.addAppointments(
    schedule,
    NAMES.map((name) => ({ name, phone: '07700 900123', age: 34, hasArrived: true })),
  );
});

test('acceptance 4: Call next twice finishes token 1, serves token 2 and sets Running', async ({
  clinic,
  openDevice,
}) => {
  const page = await openDevice('/queue', { member: clinic.owner });
  await expect(getGroup(page, 'Next')).toContainText(NAMES[0]);
  await auditScreen(page, 'queue-ready');
  await getButton(page, 'Call next').dblclick();
  await expect(getGroup(page, 'Now serving')).toContainText(NAMES[0]);
  await getButton(page, 'Call next').click();
  expect(await page.getByRole('alert').count()).toBe(0);
  await expect(getGroup(page, 'Now serving')).toContainText(/Omar HassanStarted 1[01]:/);
  await expect(
    page.getByRole('status').filter({ hasText: 'Token 2 is with the doctor' }),
  ).toBeAttached();
  await expect(getButton(page, 'Call next')).toBeEnabled();
  await auditScreen(page, 'queue');

  await openTab(page, 'Today');
  await expect(getButton(page, /Dr Anika Rao/)).toContainText(/Running.*Now serving 2/);
  await auditScreen(page, 'today');
  await getButton(page, /Dr Anika Rao/).click();
  await page.reload();
  await expect(getGroup(page, 'Token 1')).toContainText('Finished');
  await expect(getGroup(page, 'Token 2')).toContainText('In consultation');
  await auditScreen(page, 'schedule-detail');
});

test('acceptance 5: urgent needs a reason, then the token shows first in Next', async ({
  clinic,
  openDevice,
}) => {
  await clinic.owner.post(`/appointments/${appointments[1].id}/status`, {
    status: 'in_consultation',
  });
  const page = await openDevice(`/appointments/${appointments[2].id}`, { member: clinic.owner });
  await getButton(page, 'Change priority').click();
  await getChoice(page, 'Urgent').press('Space');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Reason required')).toBeVisible();
  await auditScreen(page, 'priority');
  await getField(page, 'Reason').fill('chest pain');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Urgent priority')).toBeVisible();
  await auditScreen(page, 'appointment-detail');

  await getButton(page, 'Back').click();
  await openTab(page, 'Queue');
  await expect(getGroup(page, 'Next')).toContainText(NAMES[2]);
  await getButton(page, 'Skip').click();
  await getButton(page, 'Skip anyway').click();
  await expect(getGroup(page, 'Next')).toContainText(NAMES[0]);
});

test('acceptance 8: cancelling a schedule cancels open appointments and refuses bookings', async ({
  clinic,
  openDevice,
}) => {
  const page = await openDevice(`/schedules/${schedule.id}`, {
    member: await clinic.addMember('receptionist'),
  });
  await getButton(page, 'Change status').click();
  await getChoice(page, 'Cancelled').click();
  await expect(getSheet(page)).toContainText('3 patients still open');
  await getField(page, 'Reason').fill('Doctor is unwell');
  await auditScreen(page, 'schedule-cancel');
  await getButton(page, 'Cancel schedule').click();
  await expect(getButton(page, /^Message /)).toHaveCount(3);
  await getButton(page, 'Done').click();

  for (const token of [1, 2, 3])
    await expect(getGroup(page, `Token ${token}`)).toContainText('Cancelled');
  await expect(getButton(page, 'Add appointments')).toBeHidden();
  expect(
    await clinic.owner.send('POST', `/schedules/${schedule.id}/appointments`, {
      rows: [{ name: 'Late' }],
    }),
  ).toMatchObject({ code: 'schedule_closed' });
});

test('acceptance 10: a doctor sees only their own schedules on Today', async ({
  clinic,
  openDevice,
}) => {
  const doctor = await clinic.addDoctor();
  await clinic.addSchedule({ doctorId: doctor.id });
  const page = await openDevice('/', { member: await clinic.addMember('doctor', doctor.id) });
  await expect(getButton(page, /Dr Ben Silva/)).toBeVisible();
  await expect(getText(page, 'Dr Anika Rao')).toBeHidden();
  await page.goto(`/schedules/${schedule.id}`);
  await expect(getText(page, 'Your role does not allow this.')).toBeVisible();
  await auditScreen(page, 'load-error');
});

test('acceptance 11: offline, Call next is disabled under a No connection banner', async ({
  clinic,
  openDevice,
}) => {
  const page = await openDevice('/queue', { member: clinic.owner });
  await expect(getButton(page, 'Call next')).toBeEnabled();
  await page.context().setOffline(true);
  await expect(getText(page, 'No connection')).toBeVisible();
  await expect(getButton(page, 'Call next')).toBeDisabled();
  await getButton(page, 'Call next').click({ force: true });
  await expect(getGroup(page, 'Next')).toContainText(NAMES[0]);
  await auditScreen(page, 'queue-offline');

  await clinic.owner.post(`/appointments/${appointments[0].id}/status`, { status: 'cancelled' });
  await page.context().setOffline(false);
  await expect(getText(page, /stale/)).toBeHidden();
  await expect(getGroup(page, 'Next')).toContainText(NAMES[1]);
  expect((await clinic.owner.get(`/schedules/${schedule.id}`)).schedule.lastCalledAt).toBeNull();
});
