import {
  auditScreen,
  expect,
  getButton,
  getChoice,
  getField,
  getGroup,
  getText,
  test,
} from './support';
import {
  callNext,
  capturePrintedHtml,
  decodeQrCode,
  getNowServing,
  TV,
} from './support/waitingRoom';

const PIXELS_PER_MM = 96 / 25.4;
/** A thermal printer's 203 dpi. */
const PRINTER_SCALE = 203 / 96;
const MARKUP_NAME = '<img src=x> & "Sons" Clinic';

const getInstruction = (page) => page.getByRole('heading', { level: 2 });

async function openPaper(openDevice, html, widthMm) {
  const viewport = { width: Math.floor(widthMm * PIXELS_PER_MM), height: 500 };
  const paper = await openDevice('about:blank', { viewport, deviceScaleFactor: PRINTER_SCALE });
  await paper.setContent(html);
  expect(await paper.evaluate(() => document.documentElement.scrollWidth)).toBe(viewport.width);
  return paper;
}

test('a ticket follows its patient from booking, through a delay and a transfer, to the call', async ({
  clinic,
  openDevice,
}) => {
  const schedule = await clinic.addSchedule();
  const target = await clinic.addSchedule({ doctorId: (await clinic.addDoctor({ room: '2' })).id });
  await clinic.addAppointments(schedule, 3, { hasArrived: true });
  await clinic.addAppointments(target, 1, { hasArrived: true });
  await callNext(clinic, schedule);
  const [{ id }] = await clinic.addAppointments(schedule, [{ name: 'Amara Perera' }]);

  const desk = await openDevice(`/appointments/${id}`, { member: clinic.owner });
  await getButton(desk, 'QR code for token 4').click();
  await auditScreen(desk, 'ticket-qr-code');
  const ticket = await openDevice(decodeQrCode(await desk.screenshot()));
  const lobby = await openDevice(`/lobby/${clinic.id}`, TV);
  await expect(getInstruction(ticket)).toHaveText('Check in at the desk when you arrive');
  await expect(ticket.getByRole('main')).toContainText('2 patients are waiting now');
  await expect(ticket.getByRole('main')).not.toContainText(/Amara|ahead|Likely/);
  await expect(getGroup(ticket, 'Your token')).toContainText('4Now serving1Dr Anika Rao');
  await auditScreen(ticket, 'ticket-booked');

  await clinic.owner.post(`/appointments/${id}/status`, { status: 'arrived' });
  await expect(getInstruction(ticket)).toHaveText('2 patients ahead of you');
  await expect(getText(ticket, /Likely between 1[01]:\d\d and 1\d:\d\d/)).toBeVisible();

  await clinic.owner.post(`/schedules/${schedule.id}/pause`, { delayMinutes: 120 });
  for (const page of [ticket, lobby])
    await expect(page.getByRole('main')).toContainText(/Delayed \+120 minExpected at 1[23]:/);
  await expect(getText(ticket, /Likely between 1[23]:/)).toBeVisible();
  await auditScreen(ticket, 'ticket-delayed');

  await clinic.owner.post(`/schedules/${schedule.id}/transfer`, {
    appointmentIds: [id],
    targetScheduleId: target.id,
    hasArrived: true,
  });
  await expect(getGroup(ticket, 'Your token')).toContainText('2Now serving–Dr Ben SilvaRoom 2');
  await expect(getInstruction(ticket)).toHaveText('1 patient ahead of you');
  await expect(getGroup(getGroup(lobby, 'Dr Ben Silva'), 'Next')).toHaveText('Next12');

  await callNext(clinic, target);
  await expect(getInstruction(ticket)).toHaveText('You are next');
  await auditScreen(ticket, 'ticket-next');
  await callNext(clinic, target);
  await expect(getNowServing(lobby, 'Dr Ben Silva')).toHaveText('Please go in2');
  await expect(getInstruction(ticket)).toHaveText('Please go in');
  await auditScreen(ticket, 'ticket-called');
});

test('a private clinic’s ticket is in its language, shows a cancellation, and expires', async ({
  server,
  clinic,
  openDevice,
}) => {
  await clinic.owner.patch('', { isPublic: false, language: 'ar' });
  const schedule = await clinic.addSchedule();
  const appointments = await clinic.addAppointments(schedule, 4, { hasArrived: true });
  await clinic.owner.post(`/schedules/${schedule.id}/pause`, {});
  const ticket = await openDevice(`/ticket/${appointments[3].ticketCode}`);
  await expect(getInstruction(ticket)).toHaveText('قبلك 3 مرضى');
  await expect(ticket.getByRole('main')).toHaveCSS('direction', 'rtl');
  await auditScreen(ticket, 'ticket-arabic');

  await clinic.owner.patch('', { language: 'en' });
  await clinic.owner.post(`/schedules/${schedule.id}/status`, {
    status: 'cancelled',
    statusNote: 'Doctor is unwell',
  });
  await expect(getInstruction(ticket)).toHaveText("The doctor's session is cancelled");
  await auditScreen(ticket, 'ticket-cancelled');

  await server.query('update schedules set date = date - 2 where id = $1', [schedule.id]);
  await ticket.reload();
  await expect(getText(ticket, 'This ticket is not available')).toBeVisible();
  await auditScreen(ticket, 'ticket-expired');
});

test('the slip fits 58 and 80 mm paper, and its QR code is the ticket’s address', async ({
  server,
  clinic,
  openDevice,
}) => {
  await clinic.owner.patch('', { name: MARKUP_NAME, language: 'es' });
  await clinic.owner.patch(`/doctors/${clinic.doctor.id}`, { displayName: 'W'.repeat(80) });
  const [{ id, ticketCode }] = await clinic.addAppointments(await clinic.addSchedule(), 1);
  const desk = await openDevice(`/appointments/${id}`, { member: clinic.owner });
  const html = await capturePrintedHtml(getButton(desk, 'Print slip for token 1'));
  expect(html).not.toContain('Patient 1');
  for (const widthMm of [58, 80]) {
    const paper = await openPaper(openDevice, html, widthMm);
    await expect(paper.locator('body')).toContainText(`${MARKUP_NAME}Turno1`);
    expect(decodeQrCode(await paper.screenshot({ fullPage: true }))).toBe(
      `${server.url}/ticket/${ticketCode}`,
    );
  }
});

test('Share copies the ticket’s link where the browser has no share sheet or Clipboard API', async ({
  server,
  clinic,
  openDevice,
}) => {
  const schedule = await clinic.addSchedule();
  const desk = await openDevice(`/schedules/${schedule.id}`, {
    member: clinic.owner,
    permissions: ['clipboard-read'],
  });
  // Plain HTTP has neither.
  await desk.evaluate(() => {
    window.systemClipboard = navigator.clipboard;
    delete Navigator.prototype.clipboard;
    delete Navigator.prototype.share;
  });
  await getButton(desk, 'Walk-in').click();
  await desk.getByRole('dialog').getByLabel(/name/i).fill('Amara Perera');
  await desk.keyboard.press('Enter');
  await getButton(desk, 'Share link for token 1').click();
  await expect(getButton(desk, 'Copied')).toBeVisible();
  const { appointments } = await clinic.owner.get(`/schedules/${schedule.id}`);
  expect(await desk.evaluate(() => window.systemClipboard.readText())).toContain(
    `Follow your turn: ${server.url}/ticket/${appointments[0].ticketCode}`,
  );
});

test('a public clinic’s poster carries the lobby’s address', async ({
  server,
  clinic,
  openDevice,
}) => {
  const phone = await openDevice('/manage/display', { member: clinic.owner });
  const html = await capturePrintedHtml(getButton(phone, 'Print poster'));
  await auditScreen(phone, 'display-public');
  const paper = await openPaper(openDevice, html, 210);
  expect(decodeQrCode(await paper.screenshot({ fullPage: true, scale: 'css' }))).toBe(
    `${server.url}/lobby/${clinic.id}`,
  );
  await getButton(phone, 'Open').click();
  await expect(getText(phone, 'No clinic today')).toBeVisible();
});

test('after a cancellation, Tell patients fills in each patient’s message', async ({
  clinic,
  openDevice,
}) => {
  const schedule = await clinic.addSchedule();
  await clinic.addAppointments(schedule, [
    { name: 'Amara Perera', phone: '07700 900123' },
    { name: 'Omar Hassan' },
  ]);
  const desk = await openDevice(`/schedules/${schedule.id}`, {
    member: clinic.owner,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await desk.evaluate(() => delete Navigator.prototype.share);
  await getButton(desk, 'Change status').click();
  await getChoice(desk, 'Cancelled').click();
  await getField(desk, 'Reason').fill('Doctor is unwell');
  await getButton(desk, 'Cancel schedule').click();
  await expect(getButton(desk, 'Call Amara Perera')).toBeVisible();
  await expect(getButton(desk, 'Call Omar Hassan')).toBeHidden();
  await auditScreen(desk, 'tell-patients');

  await getButton(desk, 'Message Omar Hassan').click();
  await expect
    .poll(() => desk.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/^Lakeside Clinic: .* with Dr Anika Rao on .*, 09:00–13:00 is cancelled\./);
});
