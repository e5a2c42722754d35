import { randomUUID } from 'node:crypto';
import { addDays } from '@turnwell/domain';
import {
  auditScreen,
  createClinic,
  expect,
  getButton,
  getField,
  getGroup,
  getText,
  test,
  TIMEZONE,
  TODAY,
} from './support';

const NAMES = ['Amara Perera', 'Omar Hassan', 'Chloé Moreau'];
const SEARCH_LABEL = 'Search by name or area';

/** A worker's tests share one database, so each searches for an area of its own. */
const generateArea = () => `Area ${randomUUID().slice(0, 6)}`;

test('acceptance 9: a visitor browses to the board and sees doctors, schedules and tokens, but no names', async ({
  server,
  openDevice,
}) => {
  const clinic = await createClinic(server, {
    name: 'Harbour Family Clinic',
    area: generateArea(),
  });
  await clinic.addDoctor();
  const schedule = await clinic.addSchedule();
  await clinic.addSchedule({ date: addDays(TODAY, 1), startTime: '22:00', endTime: '02:00' });
  await clinic.addAppointments(
    schedule,
    NAMES.map((name) => ({ name, hasArrived: true })),
  );
  const callNext = (expectedNowServingId) =>
    clinic.owner.post(`/schedules/${schedule.id}/call-next`, { expectedNowServingId });
  const { nowServingAppointment } = await callNext(null);

  const page = await openDevice('/');
  const payloads = [];
  page.on(
    'response',
    (response) =>
      response.url().includes('/api/') && payloads.push(response.text().catch(() => '')),
  );
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => payloads.push(payload)),
  );
  await page.reload();
  await expect(page.getByRole('tab')).toHaveText([/Browse/, /Sign in/]);
  await getField(page, SEARCH_LABEL).fill(clinic.area);
  await getButton(page, new RegExp(`Harbour Family Clinic.*${clinic.area} · 2 doctors`)).click();
  await expect(getGroup(page, 'Dr Anika Rao')).toContainText(
    /General practice.*Today.*09:00–13:00Running/,
  );
  await expect(getGroup(page, 'Dr Ben Silva')).toContainText('No upcoming schedule');
  await auditScreen(page, 'clinic-detail');

  await getButton(page, /Dr Anika Rao/).click();
  await expect(getText(page, '22:00–02:00 next day')).toBeVisible();
  await clinic.owner.post(`/schedules/${schedule.id}/pause`, {
    delayMinutes: 30,
    statusNote: `Emergency with ${NAMES[0]}`,
  });
  await expect(getText(page, 'Delayed +30 min')).toBeVisible();
  await auditScreen(page, 'doctor-schedules');

  await getButton(page, 'Queue board').click();
  await expect(page).toHaveURL(`/board/${clinic.id}/${clinic.doctor.id}`);
  await expect(getGroup(page, 'Now serving')).toContainText('1');
  await callNext(nowServingAppointment.id);
  await expect(getGroup(page, 'Now serving')).toContainText('2');
  await expect(getGroup(page, 'Next')).toContainText('3');

  const receivedText = [await page.content(), ...(await Promise.all(payloads))].join();
  expect(receivedText).toContain('queue:update');
  for (const name of NAMES) expect(receivedText).not.toContain(name);
});

test('search is paged, ignores case, and leaves out private clinics', async ({
  clinic,
  openDevice,
}) => {
  const area = generateArea();
  const addClinic = (name, isPublic) =>
    clinic.owner.api.post('/clinics', { name, area, timezone: TIMEZONE, isPublic });
  await addClinic('A Private Clinic', false);
  await addClinic(
    'Anuradhapura Teaching Hospital Outpatient Department and Community Health Centre',
    true,
  );
  for (let index = 10; index < 65; index++) await addClinic(`Branch ${index}`, true);

  const page = await openDevice('/');
  await getField(page, SEARCH_LABEL).fill(` ${area.toUpperCase()} `);
  await expect(getButton(page, /Branch 10/)).toBeVisible();
  await expect(getText(page, 'A Private Clinic')).toBeHidden();
  await auditScreen(page, 'browse');
  await page.mouse.move(180, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getButton(page, /Branch 64/)).toBeInViewport({ timeout: 500 });
  }).toPass();

  await getField(page, SEARCH_LABEL).fill('%');
  await expect(getText(page, 'No clinic matches')).toBeVisible();
});

test('a clinic that turns private disappears from Browse and from its own address', async ({
  server,
  clinic,
  openDevice,
}) => {
  const page = await openDevice(`/clinics/${clinic.id}/doctors/${clinic.doctor.id}`);
  await expect(getText(page, 'No upcoming schedules')).toBeVisible();
  await page.goto(`/clinics/${clinic.id}`);
  await getButton(page, /Lobby board/).click();
  await expect(page).toHaveURL(`/lobby/${clinic.id}`);

  await server.query('update clinics set is_public = false');
  await page.goto(`/clinics/${clinic.id}`);
  await expect(getText(page, 'This was not found.')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getText(page, 'No clinics listed yet.')).toBeVisible();
  await auditScreen(page, 'browse-empty');
});
