import { startTlsProxy } from '../../server/__tests__/support/tlsProxy';
import { findChromium } from '../../server/dev/chromium';
import {
  expect,
  getButton,
  getField,
  getGroup,
  getSheet,
  openTab,
  submitSignIn,
  test,
} from './support';

/** Browsers treat loopback addresses as secure contexts, so plain HTTP needs another host name. */
const LAN_HOSTNAME = 'desk.clinic.test';
const MARKUP_NAME = '<img src=x onerror=alert(1)>';

test.use({
  launchOptions: {
    executablePath: findChromium(),
    args: [`--host-resolver-rules=MAP ${LAN_HOSTNAME} 127.0.0.1`, '--no-proxy-server'],
  },
});

/** Signs in, books a walk-in, and sees a call from another device arrive over the socket. */
async function expectWorkingDesk(page, clinic) {
  const frames = [];
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => frames.push(payload)),
  );
  const schedulePath = `/schedules/${(await clinic.addSchedule()).id}`;
  await submitSignIn(page, clinic.owner.email);
  await openTab(page, 'Queue');
  await getButton(page, 'Walk-in').click();
  await getField(page, 'Name').fill(MARKUP_NAME);
  await getButton(getSheet(page), 'Save').click();
  await expect(getButton(page, 'Next walk-in')).toBeVisible();

  await clinic.owner.post(`${schedulePath}/call-next`, { expectedNowServingId: null });
  await expect.poll(() => frames.join()).toContain('schedule:update');
  await page.reload();
  await expect(getGroup(page, 'Now serving')).toContainText(MARKUP_NAME);
}

test('the app works on a plain-HTTP LAN address', async ({ server, clinic, openDevice }) => {
  const page = await openDevice(`${server.url.replace('127.0.0.1', LAN_HOSTNAME)}/sign-in`);
  expect(await page.evaluate('isSecureContext')).toBe(false);
  await expectWorkingDesk(page, clinic);
});

test('the app works behind a TLS proxy', async ({ server, clinic, openDevice }) => {
  const proxy = await startTlsProxy(server);
  const page = await openDevice(`${proxy.url}/sign-in`, { ignoreHTTPSErrors: true });
  await expectWorkingDesk(page, clinic).finally(proxy.stop);
});
