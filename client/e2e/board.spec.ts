import { auditScreen, expect, getButton, getGroup, getSheet, getText, test } from './support';
import { callNext, getNowServing, recordSounds, TV } from './support/waitingRoom';

const UNAVAILABLE = 'This board is not available';
let schedule;

test.beforeEach(async ({ clinic }) => {
  await clinic.owner.patch(`/doctors/${clinic.doctor.id}`, { room: '3' });
  schedule = await clinic.addSchedule();
  await clinic.addAppointments(schedule, 5, { hasArrived: true });
});

test('acceptance 6: Call next on one device shows the new token on the board of another', async ({
  clinic,
  openDevice,
}) => {
  const desk = await openDevice('/queue', { member: clinic.owner });
  const board = await openDevice(`/board/${clinic.id}/${clinic.doctor.id}`, {
    viewport: { width: 640, height: 360 },
  });
  await expect(getGroup(board, 'Next')).toHaveText('Next123');
  await auditScreen(board, 'board-scheduled');

  await getButton(desk, 'Call next').click();
  await expect(getNowServing(board)).toHaveText('Please go in1', { timeout: 5000 });
  await expect(board.getByRole('status')).toHaveText('Token 1, Room 3');
  await expect(getGroup(board, 'Next')).toHaveText('Next234');
  await expect(board.getByRole('main')).toContainText('Running');
  await expect(board.getByRole('main')).not.toContainText('Patient');
  await expect(board.getByRole('switch', { name: 'Sound' })).not.toBeChecked();
  await auditScreen(board, 'board-call');
  await expect(getNowServing(board)).toHaveText('Now serving1');

  await getButton(board, 'Back').click();
  await expect(board.getByRole('tab', { name: 'Browse' })).toBeVisible();
});

test('calls are announced in turn, and not after an undo or a reload', async ({
  clinic,
  openDevice,
}) => {
  const otherSchedule = await clinic.addSchedule({ doctorId: (await clinic.addDoctor()).id });
  await clinic.addAppointments(otherSchedule, 2, { hasArrived: true });
  const lobby = await openDevice(`/lobby/${clinic.id}`, TV);
  const sounds = await recordSounds(lobby);
  await getNowServing(lobby).click();

  const { nowServingAppointment } = await callNext(clinic, schedule);
  await callNext(clinic, otherSchedule);
  await expect
    .poll(() => sounds)
    .toEqual(['chime', 'local: Token 1, Room 3', 'chime', 'local: Token 1, Dr Ben Silva']);

  const { actionId } = await callNext(clinic, otherSchedule);
  await expect.poll(() => sounds.at(-1)).toBe('local: Token 2, Dr Ben Silva');
  sounds.length = 0;
  await clinic.owner.post(`/schedules/${otherSchedule.id}/undo`, { actionId });
  await expect(getNowServing(lobby, 'Dr Ben Silva')).toHaveText('Now serving1');
  await lobby.reload();
  await getNowServing(lobby).click();
  await clinic.owner.post(`/schedules/${schedule.id}/repeat-call`, {
    appointmentId: nowServingAppointment.id,
  });
  await expect.poll(() => sounds).toEqual(['chime', 'local: Token 1, Room 3']);

  await lobby.getByRole('switch', { name: 'Sound' }).click();
  await lobby.reload();
  await expect(lobby.getByRole('switch', { name: 'Sound' })).not.toBeChecked();
  await callNext(clinic, schedule);
  await expect(getNowServing(lobby)).toHaveText('Please go in2');
  await expect(getNowServing(lobby)).toHaveText('Now serving2');
  expect(sounds).toHaveLength(2);
});

test('"Tap to turn on sound" shows while the browser blocks it', async ({ clinic, openDevice }) => {
  const lobby = await openDevice('about:blank', TV);
  // Every Playwright query counts as a user gesture, so none may run before the context exists.
  await lobby.addInitScript(() => {
    window.AudioContext = class extends AudioContext {
      constructor() {
        super();
        console.info('AudioContext created');
      }
    };
  });
  await Promise.all([
    lobby.waitForEvent('console', (message) => message.text() === 'AudioContext created'),
    lobby.goto(`/lobby/${clinic.id}`),
  ]);
  await expect(getButton(lobby, 'Tap to turn on sound')).toBeVisible();
  await auditScreen(lobby, 'lobby-sound-blocked');
  await getButton(lobby, 'Tap to turn on sound').click();
  await expect(getButton(lobby, 'Tap to turn on sound')).toBeHidden();
  await expect(lobby.getByRole('switch', { name: 'Sound' })).toBeChecked();
});

test('a TV with a wrong clock keeps its board through a server restart', async ({
  clinic,
  server,
  openDevice,
}) => {
  const lobby = await openDevice('about:blank', TV);
  await lobby.clock.setSystemTime('2099-01-01T00:00:00Z');
  await lobby.goto(`/lobby/${clinic.id}`);
  await expect(getGroup(lobby, 'Next')).toHaveText('Next123');
  await server.restart(async () => {
    await expect(getText(lobby, /Reconnecting… Last update 1[01]:\d\d/)).toBeVisible();
    await expect(getGroup(lobby, 'Next')).toHaveText('Next123');
    await auditScreen(lobby, 'lobby-reconnecting');
  });
  await expect(getText(lobby, /Reconnecting/)).toBeHidden();
  await callNext(clinic, schedule);
  await expect(getNowServing(lobby)).toHaveText('Please go in1');
});

test('replacing the display key cuts off the old link', async ({ clinic, openDevice }) => {
  await clinic.owner.patch('', { isPublic: false });
  const phone = await openDevice('/manage/display', {
    member: clinic.owner,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const copyLink = async () => {
    await getButton(phone, 'Copy').click();
    return phone.evaluate(() => navigator.clipboard.readText());
  };
  await getButton(phone, 'Create display link').click();
  const oldLink = await copyLink();
  await auditScreen(phone, 'display-private');
  const lobby = await openDevice(oldLink, TV);
  const board = await openDevice(
    `/board/${clinic.id}/${clinic.doctor.id}${new URL(oldLink).search}`,
  );
  for (const page of [lobby, board]) await expect(getNowServing(page)).toBeVisible();
  await callNext(clinic, schedule);
  for (const page of [lobby, board]) await expect(getNowServing(page)).toContainText('1');

  await getButton(phone, 'Replace key').click();
  await getButton(getSheet(phone), 'Replace key').click();
  for (const page of [lobby, board]) {
    await expect(getText(page, UNAVAILABLE)).toBeVisible();
    await expect(page.getByRole('main')).not.toContainText(/Lakeside|Anika/);
  }
  await auditScreen(lobby, 'lobby-unavailable');
  await expect(getText(phone, oldLink)).toBeHidden();
  await lobby.goto(await copyLink());
  await expect(getNowServing(lobby)).toHaveText('Now serving1');
});

test('a board resumes by itself when its clinic is public again', async ({
  clinic,
  openDevice,
}) => {
  const lobby = await openDevice('about:blank', TV);
  await lobby.clock.install();
  await lobby.goto(`/lobby/${clinic.id}`);
  await expect(getNowServing(lobby)).toBeVisible();
  await clinic.owner.patch('', { isPublic: false });
  await expect(getText(lobby, UNAVAILABLE)).toBeVisible();

  await clinic.owner.patch('', { isPublic: true });
  await expect(async () => {
    await lobby.clock.fastForward(30_000);
    await expect(getNowServing(lobby)).toBeVisible({ timeout: 3000 });
  }).toPass();
  for (const token of ['1', '2']) {
    await callNext(clinic, schedule);
    await expect(getNowServing(lobby)).toContainText(token);
  }
});

test('a lobby follows doctors who gain their first schedule of the day', async ({
  clinic,
  openDevice,
}) => {
  await clinic.owner.patch(`/doctors/${clinic.doctor.id}`, { active: false });
  const doctor = await clinic.addDoctor();
  const lobby = await openDevice(`/lobby/${clinic.id}`, TV);
  const board = await openDevice(`/board/${clinic.id}/${doctor.id}`);
  for (const page of [lobby, board]) await expect(getText(page, 'No clinic today')).toBeVisible();
  await auditScreen(lobby, 'lobby-empty');
  await auditScreen(board, 'board-empty');
  await clinic.addSchedule({ doctorId: doctor.id });
  for (const page of [lobby, board])
    await expect(getGroup(page, 'Dr Ben Silva')).toContainText('Scheduled09:00–13:00');
});

test('a public board outlives the session that opened it', async ({ clinic, openDevice }) => {
  const member = await clinic.addMember('receptionist');
  const lobby = await openDevice(`/lobby/${clinic.id}`, { member });
  await expect(getNowServing(lobby)).toBeVisible();
  await member.api.post('/auth/sign-out');
  await expect
    .poll(() => lobby.evaluate(() => localStorage.getItem('turnwell.session')))
    .not.toContain(member.sessionToken);
  await callNext(clinic, schedule);
  await expect(getNowServing(lobby)).toContainText('1');
});
