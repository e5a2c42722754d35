import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import express from 'express';
import { securityHeaders } from '../../server/src/shared/middlewares/securityHeaders';
import { createWebAppRouter } from '../../server/src/shared/middlewares/webApp';
import { auditScreen, expect, getButton, getText, test } from './support';
import { CLIENT_DIRECTORY, exportWebApp } from './support/exportBundles';

const EXPORT_TIMEOUT_MS = 20 * 60_000;
const PATIENT = { name: 'Amara Perera', phone: '07700 900123', note: 'suspected angina' };
let appointment;

test.beforeEach(async ({ clinic }) => {
  [appointment] = await clinic.addAppointments(await clinic.addSchedule(), [PATIENT]);
});

/** Makes the next save return a name that React cannot render; its error quotes the patient. */
async function crashAppointmentScreen(page, server) {
  await expect(getText(page, PATIENT.name)).toBeVisible();
  await page.route('**/appointments/*/status', async (route) => {
    const body = await (await forwardRequest(route, server)).json();
    body.data.patient.name = { [PATIENT.name]: 1, [PATIENT.phone]: 2 };
    await route.fulfill({ json: body });
  });
  await getButton(page, /arrived/i).click();
  await expect(getText(page, 'Something went wrong')).toBeVisible();
}

function forwardRequest(route, server) {
  const { pathname, search } = new URL(route.request().url());
  return route.fetch({ url: server.url + pathname + search });
}

test('without a key, a crash offers Reload and the build holds no Bugsnag library', async ({
  clinic,
  server,
  openDevice,
}) => {
  const page = await openDevice(`/appointments/${appointment.id}`, { member: clinic.owner });
  await crashAppointmentScreen(page, server);
  await expect(page.getByText(PATIENT.name)).toHaveCount(0);
  await auditScreen(page, 'crash');
  await getButton(page, 'Reload').click();
  await expect(getText(page, 'Dr Anika Rao').first()).toBeVisible();

  const scriptDirectory = path.join(CLIENT_DIRECTORY, 'dist/_expo/static/js/web');
  const fileNames = (await readdir(scriptDirectory)).filter((name) => name.endsWith('.js'));
  expect(fileNames).not.toEqual([]);
  for (const fileName of fileNames) {
    const script = await readFile(path.join(scriptDirectory, fileName), 'utf8');
    expect(script.includes('Bugsnag-Api-Key'), fileName).toBe(false);
  }
});

test('with a key, real reports hold no patient data, code, key or token', async ({
  clinic,
  server,
  page,
}) => {
  test.setTimeout(EXPORT_TIMEOUT_MS);
  const reports = [];
  const listener = express()
    .use(securityHeaders)
    .post('/crash-reports', express.json(), ({ headers, body }, response) => {
      reports.push({ headers, body });
      response.sendStatus(202);
    })
    .use(createWebAppRouter(await exportWebApp()))
    .listen(0, '127.0.0.1')
    .unref();
  await once(listener, 'listening');
  const origin = `http://127.0.0.1:${listener.address().port}`;
  const { sessionToken, email } = clinic.owner;
  const { displayKey } = await clinic.owner.post('/display-key');
  const resetCode = 'K7M2P9X4TR';

  const externalUrls = [];
  await page.route(
    (url) => url.origin !== origin,
    (route) => externalUrls.push(route.request().url()) && route.abort(),
  );
  await page.route(`${origin}/api/**`, async (route) =>
    route.fulfill({ response: await forwardRequest(route, server) }),
  );
  await page.addInitScript(
    (session) => localStorage.setItem('turnwell.session', session),
    JSON.stringify({ state: { sessionToken }, version: 0 }),
  );
  const openScreen = async (screenPath) => {
    await page.goto(origin + screenPath);
    await expect.poll(() => page.evaluate(() => window.onerror !== null)).toBe(true);
  };

  await openScreen(`/appointments/${appointment.id}`);
  await getText(page, PATIENT.name).click();
  await crashAppointmentScreen(page, server);
  await expect.poll(() => reports.length).toBe(1);
  expect(reports[0].headers['bugsnag-api-key']).toBe('a'.repeat(32));
  const [event] = reports[0].body.events;
  expect(event).toMatchObject({
    context: '(staff)/appointments/[appointmentId]',
    unhandled: true,
    app: { version: expect.stringMatching(/^\d+\./) },
    exceptions: [{ errorClass: 'Error', message: 'Minified React error #31' }],
    breadcrumbs: [],
  });
  expect(event.exceptions[0].stacktrace[0].file).toMatch(/\/_expo\/static\/js\/web\/.+\.js$/);

  for (const screenPath of [
    `/ticket/${appointment.ticketCode}`,
    `/lobby/${clinic.id}?displayKey=${displayKey}`,
    `/reset-password?email=${email}&code=${resetCode}`,
  ]) {
    const expectedCount = reports.length + 3;
    await openScreen(screenPath);
    await page.evaluate((patient) => {
      const text = `${patient.name} ${patient.phone} ${localStorage['turnwell.session']}`;
      console.warn(text);
      reportError(new TypeError(`${text}\n at ${location.href}:1:1`, { cause: patient }));
      for (const reason of [patient, { name: patient.name, message: text }]) {
        const promise = Promise.resolve();
        dispatchEvent(new PromiseRejectionEvent('unhandledrejection', { promise, reason }));
      }
    }, PATIENT);
    await expect.poll(() => reports.length).toBe(expectedCount);
  }
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  listener.close();

  const secrets = ['Amara', 'Perera', '900123', 'angina', appointment.ticketCode, displayKey];
  for (const secret of [...secrets, resetCode, sessionToken, email, appointment.id])
    expect(JSON.stringify(reports)).not.toContain(secret);
  expect(externalUrls).toEqual([]);
});
