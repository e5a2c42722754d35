import {
  auditScreen,
  createClinic,
  expect,
  getButton,
  getChoice,
  getGroup,
  getText,
  joinClinic,
  openTab,
  submitSignIn,
  test,
} from './support';

let schedule, appointments, receptionist;

test.beforeEach(async ({ clinic }) => {
  schedule = await clinic.addSchedule();
  appointments = await clinic.addAppointments(schedule, 4, { hasArrived: true });
  await callNext(clinic, null);
  receptionist = await clinic.addMember('receptionist');
});

const callNext = (clinic, expectedNowServingId) =>
  clinic.owner.post(`/schedules/${schedule.id}/call-next`, { expectedNowServingId });
const delaySchedule = (clinic, delayMinutes, { id } = schedule) =>
  clinic.owner.post(`/schedules/${id}/status`, { status: 'delayed', delayMinutes });
const getPushSwitch = (page) => page.getByRole('switch', { name: 'Push notifications' });
const listTitles = (page) => page.evaluate(() => window.notifications.map(({ title }) => title));
const listOpenTitles = (page) =>
  page.evaluate(() =>
    window.notifications.filter(({ isClosed }) => !isClosed).map(({ title }) => title),
  );

/** Records the browser's real Notification objects, which Playwright cannot locate. */
function recordNotifications() {
  window.notifications = [];
  window.Notification = class extends Notification {
    constructor(title, options) {
      super(title, options);
      window.notifications.push(this);
    }
    close() {
      this.isClosed = true;
      super.close();
    }
  };
}

async function openWithPush(openDevice, initScript = recordNotifications) {
  const page = await openDevice('/more', { member: receptionist, permissions: ['notifications'] });
  await page.addInitScript(initScript);
  await page.reload();
  await getPushSwitch(page).click();
  await expect(getPushSwitch(page)).toBeChecked();
  return page;
}

test('acceptance 7: a 30-minute delay shows on the chip, is pushed, and is listed', async ({
  clinic,
  openDevice,
}) => {
  const deskPage = await openWithPush(openDevice);
  await auditScreen(deskPage, 'more-push');
  await openTab(deskPage, 'Notifications');
  await expect(getText(deskPage, 'No notifications yet')).toBeVisible();
  await auditScreen(deskPage, 'notifications-empty');

  const ownerPage = await openDevice(`/schedules/${schedule.id}`, { member: clinic.owner });
  await expect(getText(ownerPage, 'Running')).toBeVisible();
  await getButton(ownerPage, /status/i).click();
  await getChoice(ownerPage, 'Delayed').click();
  await getChoice(ownerPage, '30 min').click();
  await getButton(ownerPage, 'Save').click();
  await expect(getText(ownerPage, /^Delayed \+30 min$/)).toBeVisible();

  await expect.poll(() => listTitles(deskPage)).toEqual(['Schedule delayed +30 min']);
  await expect(deskPage.getByRole('tab', { name: 'Notifications, 1 unread' })).toBeVisible();
  await getButton(deskPage, /Schedule delayed \+30 min.*Unread/).click();
  await deskPage.reload();
  await expect(getText(deskPage, /^Sent .*, 1[01]:\d\d$/)).toBeVisible();
  await auditScreen(deskPage, 'notification-detail');
  await getButton(deskPage, 'Open schedule').click();
  await expect(getText(deskPage, /^Delayed \+30 min$/)).toBeVisible();
  await getButton(deskPage, 'Back').click();
  await expect(getButton(deskPage, 'Open schedule')).toBeVisible();
  await getButton(deskPage, 'Back').click();
  await expect(deskPage.getByRole('tab', { name: 'Notifications', exact: true })).toBeVisible();
});

test('a routine call replaces the earlier one, an urgent one stays, and a click opens it', async ({
  clinic,
  openDevice,
}) => {
  const page = await openWithPush(openDevice);
  await callNext(clinic, appointments[0].id);
  await clinic.owner.post(`/appointments/${appointments[3].id}/priority`, {
    priority: 'urgent',
    priorityReason: 'chest pain',
  });
  await callNext(clinic, appointments[1].id);
  await callNext(clinic, appointments[3].id);
  await expect
    .poll(async () => (await listOpenTitles(page)).sort())
    .toEqual(['Token 3 called', 'Token 4 called', 'Token 4 is urgent']);

  await openTab(page, 'Notifications, 2 unread');
  await expect(getButton(page, /Token 3 called/)).not.toContainText('Unread');
  await auditScreen(page, 'notifications');
  await page.evaluate(() =>
    window.notifications
      .find(({ title }) => title === 'Token 4 is urgent')
      .dispatchEvent(new Event('click')),
  );
  await expect(getText(page, 'Urgent priority')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getText(page, '1 unread')).toBeVisible();
  await getButton(page, 'Mark all read').click();
  await expect(getText(page, /unread/i)).toHaveCount(0);
});

test('what was missed is shown once, and nothing from while push was off', async ({
  clinic,
  server,
  openDevice,
}) => {
  await delaySchedule(clinic, 10);
  const page = await openWithPush(openDevice);
  await page.goto('about:blank');
  await delaySchedule(clinic, 20);
  await page.goto('/more');
  await expect.poll(() => listTitles(page)).toEqual(['Schedule delayed +20 min']);

  await page.reload();
  await expect(getPushSwitch(page)).toBeChecked();
  await server.restart(() => expect(getPushSwitch(page)).toBeDisabled());
  await delaySchedule(clinic, 30);
  await expect.poll(() => listTitles(page)).toEqual(['Schedule delayed +30 min']);

  await getPushSwitch(page).click();
  await expect(getPushSwitch(page)).not.toBeChecked();
  await delaySchedule(clinic, 40);
  await expect(page.getByRole('tab', { name: 'Notifications, 4 unread' })).toBeVisible();
  await getPushSwitch(page).click();
  await expect(getPushSwitch(page)).toBeChecked();
  await delaySchedule(clinic, 50);
  await expect
    .poll(() => listTitles(page))
    .toEqual(['Schedule delayed +30 min', 'Schedule delayed +50 min']);
});

test('sign-out clears notifications, and only the user who opted in gets push again', async ({
  clinic,
  server,
  openDevice,
}) => {
  const page = await openWithPush(openDevice);
  const signIn = async ({ email }) => {
    await submitSignIn(page, email);
    await expect(getButton(page, /Dr Anika Rao/)).toBeVisible();
    await openTab(page, 'More');
  };
  await delaySchedule(clinic, 20);
  await expect.poll(() => listOpenTitles(page)).toHaveLength(1);
  await getButton(page, 'Sign out').click();
  await expect.poll(() => listOpenTitles(page)).toEqual([]);
  await expect
    .poll(() =>
      server.query('select id from device_registrations where user_id = $1', [receptionist.userId]),
    )
    .toEqual([]);

  await signIn(clinic.owner);
  await expect(getPushSwitch(page)).not.toBeChecked();
  await getButton(page, 'Sign out').click();
  await signIn(receptionist);
  await expect(getPushSwitch(page)).toBeChecked();
  await delaySchedule(clinic, 30);
  await expect.poll(() => listOpenTitles(page)).toEqual(['Schedule delayed +30 min']);
});

test('a jump link switches to the clinic of its notification', async ({ server, openDevice }) => {
  const otherClinic = await createClinic(server, { name: 'Hillside Clinic' });
  await joinClinic(server, otherClinic, receptionist, 'receptionist');
  const otherSchedule = await otherClinic.addSchedule();
  await otherClinic.addAppointments(otherSchedule, [{ name: 'Omar Hassan' }]);
  await delaySchedule(otherClinic, 15, otherSchedule);

  const page = await openDevice('/notifications', { member: receptionist });
  await getButton(page, /Lakeside Clinic/).click();
  await getButton(page, /Schedule delayed.*Hillside Clinic/).click();
  await getButton(page, 'Open schedule').click();
  await expect(getGroup(page, 'Token 1')).toContainText('Omar Hassan');
  await expect(page).toHaveURL(`/schedules/${otherSchedule.id}`);
  await getButton(page, 'Back').click();
  await openTab(page, 'More');
  await expect(getText(page, 'Receptionist at Hillside Clinic')).toBeVisible();

  await page.goto(`/notifications/${schedule.id}/open`);
  await expect(getText(page, 'This was not found')).toBeVisible();
});

test('a denied permission is explained, and notifications are still listed', async ({
  clinic,
  openDevice,
}) => {
  const page = await openDevice('/more', { member: receptionist, permissions: [] });
  await getPushSwitch(page).click();
  await expect(getText(page, 'Notifications are blocked')).toBeVisible();
  await expect(getPushSwitch(page)).not.toBeChecked();
  await auditScreen(page, 'more-push-denied');
  await delaySchedule(clinic, 20);
  await openTab(page, 'Notifications, 1 unread');
  await expect(getButton(page, /Schedule delayed \+20 min/)).toBeVisible();
});

test('a browser without the Notification API shows a push in the page', async ({
  clinic,
  openDevice,
}) => {
  const page = await openWithPush(openDevice, () => delete window.Notification);
  await delaySchedule(clinic, 20);
  await expect(getText(page, /^Schedule delayed \+20 min\. Dr Anika Rao/)).toBeVisible();
});
