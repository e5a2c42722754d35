import { formatCount } from '@turnwell/domain';
import {
  auditScreen,
  createClinic,
  expect,
  getButton,
  getChoice,
  getField,
  getGroup,
  getHeading,
  getSheet,
  getText,
  joinClinic,
  openTab,
  submitSignIn,
  test,
} from './support';

const PATIENT_NAME = 'Amara Perera';
const REMOVAL_NOTICE = /Your access .*was removed by a clinic owner/;
let schedule, appointment;

test.beforeEach(async ({ clinic }) => {
  schedule = await clinic.addSchedule();
  [appointment] = await clinic.addAppointments(schedule, [
    { name: PATIENT_NAME, hasArrived: true },
  ]);
});

/** The DOM, hidden screens and field values included, and the browser's storage. */
function readDeviceContent(page) {
  return page.evaluate(() =>
    JSON.stringify([
      document.body.innerHTML,
      [...document.querySelectorAll('input, textarea')].map(({ value }) => value),
      { ...localStorage },
      { ...sessionStorage },
    ]),
  );
}

/** Reloads `page` with no socket, so that it learns of changes only from its own requests. */
async function blockSockets(page) {
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
}

test('a member whom the owner removes is signed out at once and told why', async ({
  clinic,
  openDevice,
}) => {
  const member = await clinic.addMember('receptionist');
  const page = await openDevice(`/appointments/${appointment.id}`, { member });
  await getButton(page, /^Edit/).click();
  await getField(page, 'Note').fill('Unsaved note');

  const ownerPage = await openDevice('/staff', { member: clinic.owner });
  await getButton(ownerPage, /Test receptionist/).click();
  await getButton(ownerPage, 'Remove from staff').click();
  await auditScreen(ownerPage, 'staff-remove');
  await getButton(ownerPage, 'Remove').click();
  await expect(getHeading(ownerPage, 'Members (1)')).toBeVisible();

  await expect(getText(page, REMOVAL_NOTICE)).toBeVisible();
  await expect(page).toHaveURL('/sign-in');
  expect(await readDeviceContent(page)).not.toMatch(/Amara|Unsaved note/);
  await auditScreen(page, 'sign-in-removed');
  await submitSignIn(page, member.email);
  await expect(getText(page, 'Ask your clinic administrator for access.')).toBeVisible();
});

for (const clinicCount of [1, 2]) {
  test(`removal closes a dirty form without asking, with ${formatCount(clinicCount, 'membership')}`, async ({
    server,
    clinic,
    openDevice,
  }) => {
    const member = await clinic.addMember('receptionist');
    const page = await openDevice('/', { member });
    await getButton(page, /Dr Anika Rao.*booked/).click();
    await expect(getText(page, PATIENT_NAME)).toBeVisible();
    await getButton(page, 'Add appointments').click();
    const nameField = page.getByRole('textbox', { name: /Name/ }).first();
    await nameField.fill('Unsaved Patient');
    if (clinicCount === 2)
      await joinClinic(
        server,
        await createClinic(server, { name: 'Hillview Clinic' }),
        member,
        'receptionist',
      );
    await expect(nameField).toHaveValue('Unsaved Patient');

    await clinic.owner.delete(`/staff/${member.staffId}`);
    await expect(getText(page, REMOVAL_NOTICE)).toBeVisible();
    await expect(page).toHaveURL(clinicCount === 1 ? '/sign-in' : '/');
    await expect(getSheet(page)).toBeHidden();
    await expect.poll(() => readDeviceContent(page)).not.toMatch(/Amara|Unsaved Patient/);
    if (clinicCount === 1) return;

    await expect(getText(page, REMOVAL_NOTICE)).toContainText('Lakeside Clinic');
    await auditScreen(page, 'clinic-removed');
    await getButton(page, /Hillview Clinic/).click();
    await openTab(page, 'More');
    await expect(getText(page, 'Receptionist at Hillview Clinic')).toBeVisible();
  });
}

test('a member removed from one of two clinics while the app was closed is told on return', async ({
  server,
  clinic,
  openDevice,
}) => {
  const member = await clinic.addMember('receptionist');
  await joinClinic(
    server,
    await createClinic(server, { name: 'Hillview Clinic' }),
    member,
    'receptionist',
  );
  const page = await openDevice('/', { member });
  await getButton(page, /Lakeside Clinic/).click();
  await page.goto('about:blank');
  await clinic.owner.delete(`/staff/${member.staffId}`);
  await page.goto(`/schedules/${schedule.id}`);
  await expect(getText(page, REMOVAL_NOTICE)).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('without a socket, the next request reveals a removal', async ({ clinic, openDevice }) => {
  const member = await clinic.addMember('receptionist');
  const page = await openDevice('/queue', { member });
  await blockSockets(page);
  await page.route('**/call-next', async (route) => {
    await clinic.owner.delete(`/staff/${member.staffId}`);
    await route.continue();
  });
  await getButton(page, 'Call next').click();
  await expect(getText(page, REMOVAL_NOTICE)).toBeVisible();
  expect(await readDeviceContent(page)).not.toContain(PATIENT_NAME);
});

test('a role change applies at once, and drops what the new role may not see', async ({
  clinic,
  openDevice,
}) => {
  await clinic.addSchedule({ doctorId: (await clinic.addDoctor()).id });
  const member = await clinic.addMember('receptionist');
  const page = await openDevice('/queue', { member });
  await expect(getGroup(page, 'Next')).toContainText(PATIENT_NAME);

  const ownerPage = await openDevice('/staff', { member: clinic.owner });
  await getButton(ownerPage, /Test receptionist/).click();
  await getChoice(ownerPage, 'Doctor').click();
  await getChoice(ownerPage, 'Dr Ben Silva').click();
  await auditScreen(ownerPage, 'staff-member');
  await getButton(ownerPage, 'Save role').click();
  await expect(getText(page, 'Your role at Lakeside Clinic is now Doctor.')).toBeVisible();
  await expect(getButton(ownerPage, /Test receptionist/)).toContainText('Dr Ben Silva');
  await expect.poll(() => readDeviceContent(page)).not.toContain(PATIENT_NAME);

  await openTab(page, 'More');
  await clinic.owner.patch(`/staff/${member.staffId}`, { role: 'owner' });
  await expect(getButton(page, /^Staff/)).toBeVisible();
});

test('without a socket, the next response reveals a role change', async ({
  clinic,
  openDevice,
}) => {
  const member = await clinic.addMember('receptionist');
  const page = await openDevice('/queue', { member });
  await blockSockets(page);
  await expect(getGroup(page, 'Next')).toContainText(PATIENT_NAME);
  await clinic.owner.patch(`/staff/${member.staffId}`, { role: 'owner' });
  await getButton(page, 'Call next').click();
  await expect(getText(page, 'is now Owner.')).toBeVisible();
});

test('a 401 returns to Sign in, and signing in again resumes work', async ({
  server,
  clinic,
  openDevice,
}) => {
  const page = await openDevice('/queue', { member: clinic.owner });
  await page.route('**/call-next', async (route) => {
    await server.query('delete from sessions where user_id = $1', [clinic.owner.userId]);
    await route.continue();
  });
  await getButton(page, 'Call next').click();
  await expect(page).toHaveURL('/sign-in');
  await expect(getText(page.getByRole('main'), 'Your session has ended.')).toBeVisible();
  expect(await readDeviceContent(page)).not.toContain(PATIENT_NAME);
  expect(await readDeviceContent(page)).not.toContain(clinic.owner.sessionToken);

  await submitSignIn(page, clinic.owner.email);
  await openTab(page, 'Queue');
  await expect(getGroup(page, 'Next')).toContainText(PATIENT_NAME);
  const colleague = await clinic.addMember('receptionist');
  await colleague.post(`/schedules/${schedule.id}/call-next`, { expectedNowServingId: null });
  await expect(getGroup(page, 'Now serving')).toContainText(PATIENT_NAME);
});

for (const isOffline of [false, true]) {
  test(`sign-out leaves nothing in any browser tab, ${isOffline ? 'offline' : 'online'}`, async ({
    server,
    clinic,
    openDevice,
  }) => {
    const page = await openDevice('/queue', { member: clinic.owner });
    await getButton(page, 'Call next').click();
    await expect(getGroup(page, 'Now serving')).toContainText(PATIENT_NAME);
    const secondTab = await page.context().newPage();
    await secondTab.goto(`/schedules/${schedule.id}`);
    await getButton(secondTab, 'Add appointments').click();
    await secondTab.getByRole('textbox', { name: /Name/ }).first().fill('Unsaved Patient');

    await openTab(page, 'More');
    await expect(getButton(page, 'Sign out')).toBeVisible();
    await page.context().setOffline(isOffline);
    await getButton(page, 'Sign out').click();
    const privateText = new RegExp(
      ['Amara', 'Unsaved Patient', 'Olivia', appointment.id, clinic.owner.sessionToken].join('|'),
    );
    for (const tab of [page, secondTab]) {
      await expect(tab).toHaveURL('/sign-in');
      await expect(getField(tab, 'E-mail')).toHaveValue('');
      await expect(getText(tab, 'Your session has ended.')).toBeHidden();
      await expect.poll(() => readDeviceContent(tab)).not.toMatch(privateText);
    }
    if (!isOffline)
      await expect
        .poll(() => clinic.owner.api.send('GET', '/me'))
        .toMatchObject({ code: 'unauthenticated' });

    await page.context().setOffline(false);
    await secondTab.goForward();
    await expect(secondTab).toHaveURL('/sign-in');
    const nextClinic = await createClinic(server, { name: 'Hillview Clinic' });
    await submitSignIn(page, (await nextClinic.addMember('receptionist')).email);
    for (const tab of [page, secondTab]) {
      await openTab(tab, 'Queue');
      await openTab(tab, 'More');
      await expect(getText(tab, 'Receptionist at Hillview Clinic')).toBeVisible();
      expect(await readDeviceContent(tab)).not.toMatch(privateText);
    }
  });
}

test('a board stays open and live when the session on its device ends', async ({
  clinic,
  openDevice,
}) => {
  const member = await clinic.addMember('receptionist');
  const page = await openDevice(`/board/${clinic.id}/${clinic.doctor.id}`, { member });
  await expect(getGroup(page, 'Next')).toContainText('1');
  await member.api.post('/auth/sign-out');
  await expect.poll(() => readDeviceContent(page)).not.toContain(member.sessionToken);
  await clinic.owner.post(`/schedules/${schedule.id}/call-next`, { expectedNowServingId: null });
  await expect(getGroup(page, 'Now serving')).toContainText('1');
});
