import {
  auditScreen,
  expect,
  getButton,
  getField,
  getGroup,
  getSheet,
  getText,
  test,
} from './support';

const NAMES = ['Amara Perera', 'Omar Hassan', 'Chloé Moreau'];
const REQUEST_TIMEOUT_MS = 15_000;
let schedule, appointments;

test.beforeEach(async ({ clinic }) => {
  schedule = await clinic.addSchedule();
  appointments = await clinic.addAppointments(
    schedule,
    NAMES.map((name) => ({ name, hasArrived: true })),
  );
});

/** Returns a list that collects the URL of each write that `page` sends to a clinic. */
function recordWrites(page) {
  const urls = [];
  page.on(
    'request',
    (request) =>
      request.method() !== 'GET' && request.url().includes('/clinics/') && urls.push(request.url()),
  );
  return urls;
}

async function fetchStatuses(clinic) {
  const detail = await clinic.owner.get(`/schedules/${schedule.id}`);
  return detail.appointments.map(({ status }) => status);
}

test('a stopped server shows the banner, keeps the data, and recovers without a tap', async ({
  server,
  clinic,
  openDevice,
}) => {
  const page = await openDevice('/queue', { member: clinic.owner });
  const writes = recordWrites(page);
  await expect(getButton(page, 'Call next')).toBeEnabled();
  await server.restart(async () => {
    await expect(getText(page, 'No connection')).toBeVisible();
    await expect(getText(page, 'may be stale')).toBeVisible();
    await expect(getGroup(page, 'Next')).toContainText(NAMES[0]);
    for (const label of ['Call next', 'Skip', 'Pause'])
      await expect(getButton(page, label)).toBeDisabled();
    await getButton(page, 'Call next').click({ force: true });
    await server.query('update patients set name = $1 where id = $2', [
      'Renamed Meanwhile',
      appointments[0].patientId,
    ]);
  });
  await expect(getGroup(page, 'Next')).toContainText('Renamed Meanwhile');
  await expect(getText(page, 'may be stale')).toBeHidden();
  await expect(getButton(page, 'Call next')).toBeEnabled();
  expect(writes).toEqual([]);

  await clinic.owner.post(`/schedules/${schedule.id}/call-next`, { expectedNowServingId: null });
  await expect(getGroup(page, 'Next')).toContainText(NAMES[1]);
});

test('a screen opened while the server is stopped loads by itself afterwards', async ({
  server,
  clinic,
  openDevice,
}) => {
  const page = await openDevice(`/schedules/${schedule.id}`, { member: clinic.owner });
  await getText(page, NAMES[0]).click();
  await expect(getButton(page, 'Change priority')).toBeVisible();
  await getButton(page, 'Back').click();
  await server.restart(async () => {
    await getText(page, NAMES[1]).click();
    await expect(getText(page, 'Could not load this')).toBeVisible();
  });
  await expect(getButton(page, 'Change priority')).toBeEnabled();
});

test('a slow write shows a spinner, times out after 15 s, marks the data stale and is not sent again', async ({
  clinic,
  openDevice,
}) => {
  const page = await openDevice('/queue', { member: clinic.owner });
  const writes = recordWrites(page);
  await expect(getButton(page, 'Call next')).toBeEnabled();
  let isStalled = true;
  await page.route('**/api/clinics/**', (route) => isStalled || route.continue());
  const startedAt = Date.now();
  await getButton(page, 'Call next').click();
  await expect(getButton(page, 'Call next').locator('[role=progressbar]')).toBeVisible();
  await expect(getText(page, 'may or may not have been saved')).toBeVisible({
    timeout: 2 * REQUEST_TIMEOUT_MS,
  });
  expect(Date.now() - startedAt).toBeGreaterThanOrEqual(REQUEST_TIMEOUT_MS);
  await expect(getText(page, 'may be stale')).toBeVisible();
  await expect(getGroup(page, 'Next')).toContainText(NAMES[0]);

  isStalled = false;
  await expect(getText(page, 'may be stale')).toBeHidden({ timeout: 3 * REQUEST_TIMEOUT_MS });
  expect(writes).toHaveLength(1);
  expect(await fetchStatuses(clinic)).toEqual(['arrived', 'arrived', 'arrived']);
});

test('a slow first read shows a spinner, times out, and then loads without a tap', async ({
  clinic,
  openDevice,
}) => {
  const page = await openDevice('/', { member: clinic.owner });
  let isStalled = true;
  await page.route(`**/api/**/schedules/${schedule.id}`, (route) => isStalled || route.continue());
  await getButton(page, /Dr Anika Rao.*booked/).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(getText(page, 'Slow connection')).toBeVisible({ timeout: 2 * REQUEST_TIMEOUT_MS });
  isStalled = false;
  await expect(getText(page, NAMES[0])).toBeVisible({ timeout: 3 * REQUEST_TIMEOUT_MS });
  await expect(getText(page, 'Slow connection')).toBeHidden();
});

test('a typed form survives a failed save and going offline, and is saved only by a tap', async ({
  clinic,
  openDevice,
}) => {
  const page = await openDevice(`/appointments/${appointments[0].id}`, { member: clinic.owner });
  const writes = recordWrites(page);
  const fetchNote = async () =>
    (await clinic.owner.get(`/appointments/${appointments[0].id}`)).note;
  await getButton(page, /^Edit/).click();
  await getField(page, 'Note').fill('Needs a wheelchair');
  await page.route('**/api/**/appointments/*', async (route) => {
    if (route.request().method() === 'GET' || writes.length > 1) return route.continue();
    await page.context().setOffline(true);
    await route.abort();
  });
  await getButton(page, 'Save').click();
  await expect(getSheet(page)).toContainText('What you typed is kept');
  await expect(getButton(page, 'Save')).toBeDisabled();
  await auditScreen(page, 'form-offline');

  await page.context().setOffline(false);
  await expect(getText(page, 'may be stale')).toBeHidden();
  await expect(getField(page, 'Note')).toHaveValue('Needs a wheelchair');
  expect(writes).toHaveLength(1);
  expect(await fetchNote()).toBeNull();
  await getButton(page, 'Save').click();
  await expect.poll(fetchNote).toBe('Needs a wheelchair');
});

test('Call next whose response is lost after the commit calls nobody twice', async ({
  clinic,
  openDevice,
}) => {
  const page = await openDevice('/queue', { member: clinic.owner });
  const writes = recordWrites(page);
  await expect(getButton(page, 'Call next')).toBeEnabled();
  // Reads are held until the second tap, so the screen still shows the queue from before the call.
  let releaseReads;
  const readRelease = new Promise((resolve) => (releaseReads = resolve));
  await page.route(`**/api/**/schedules/${schedule.id}`, (route) =>
    readRelease.then(() => route.continue()),
  );
  await page.route(
    '**/call-next',
    (route) => route.fetch().then(() => route.abort('connectionreset')),
    { times: 1 },
  );

  await getButton(page, 'Call next').click();
  await expect(getText(page, 'may or may not have been saved')).toBeVisible();
  await expect(getGroup(page, 'Next')).toContainText(NAMES[0]);
  await getButton(page, 'Call next').click();
  await expect(getText(page, 'The queue had already moved on.')).toBeVisible();
  releaseReads();
  await expect(getGroup(page, 'Now serving')).toContainText(NAMES[0]);
  await expect(getText(page, 'may be stale')).toBeHidden();
  expect(writes).toHaveLength(2);
  expect(await fetchStatuses(clinic)).toEqual(['in_consultation', 'arrived', 'arrived']);
});
