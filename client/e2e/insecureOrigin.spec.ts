import { findChromium } from '../../server/dev/chromium';
import { expect, getButton, getGroup, getText, openTab, submitSignIn, test } from './support';

// Browsers treat loopback addresses as secure, so a clinic's LAN is imitated with a host name.
const HOST_NAME = 'desk.turnwell.test';

test.use({
  launchOptions: {
    executablePath: findChromium(),
    args: [`--host-resolver-rules=MAP ${HOST_NAME} 127.0.0.1`, '--no-proxy-server'],
  },
});

test('the desk signs in, books, calls and signs out on a plain-HTTP origin', async ({
  server,
  clinic,
  openDevice,
}) => {
  const schedule = await clinic.addSchedule();
  const baseURL = server.url.replace('127.0.0.1', HOST_NAME);
  const board = await openDevice(`/board/${clinic.id}/${clinic.doctor.id}`, { baseURL });
  const page = await openDevice('/sign-in', { baseURL });
  expect(await page.evaluate(() => [isSecureContext, typeof crypto.randomUUID])).toEqual([
    false,
    'undefined',
  ]);

  await submitSignIn(page, clinic.owner.email);
  await getButton(page, /Dr Anika Rao.*booked/).click();
  await getButton(page, 'Add appointments').click();
  await page.getByRole('textbox', { name: /Name/ }).first().fill('Amara Perera');
  await getButton(page, /^Save/).click();
  const fetchAppointments = async () =>
    (await clinic.owner.get(`/schedules/${schedule.id}`)).appointments;
  await expect.poll(fetchAppointments).toHaveLength(1);

  await page.goto('/queue');
  await expect(getButton(page, 'Call next')).toBeVisible();
  const [appointment] = await fetchAppointments();
  await clinic.owner.post(`/appointments/${appointment.id}/status`, { status: 'arrived' });
  await expect(getGroup(page, 'Next')).toContainText('Amara Perera');
  await getButton(page, 'Call next').click();
  await expect(getGroup(page, 'Now serving')).toContainText('Amara Perera');
  await expect(getGroup(board, 'Now serving')).toContainText('1');
  for (const path of [`/lobby/${clinic.id}`, `/ticket/${appointment.ticketCode}`]) {
    await board.goto(path);
    await expect(getText(board, 'Dr Anika Rao').first()).toBeVisible();
  }

  await openTab(page, 'Notifications');
  await openTab(page, 'More');
  await getButton(page, 'Sign out').click();
  await expect(page).toHaveURL('/sign-in');
});
