import { addDays } from '@turnwell/domain';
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
  TODAY,
} from './support';

const CHAT_LIST =
  '1. Omar Hassan 07700900101\n2. Chloé Moreau 07700900102\n3. Ravi Iyer 07700900103';

test('a receptionist and a doctor work a morning on two devices', async ({
  server,
  clinic,
  openDevice,
}) => {
  test.slow();
  const lastWeek = await clinic.addSchedule({ date: addDays(TODAY, -7) });
  const [earlierVisit] = await clinic.addAppointments(lastWeek, [
    { name: 'José Álvarez', phone: '+44 7700 900555', age: 61, hasArrived: true },
  ]);
  for (const status of ['in_consultation', 'finished'])
    await clinic.owner.post(`/appointments/${earlierVisit.id}/status`, { status });
  await clinic.owner.post(`/schedules/${lastWeek.id}/status`, { status: 'completed' });
  const schedule = await clinic.addSchedule({ capacity: 3 });
  await clinic.addSchedule({
    doctorId: (await clinic.addDoctor()).id,
    startTime: '10:00',
    capacity: 2,
  });
  const desk = await openDevice('/', {
    member: await clinic.addMember('receptionist'),
    viewport: { width: 1024, height: 768 },
  });
  const doctor = await openDevice('/queue', {
    member: await clinic.addMember('doctor', clinic.doctor.id),
  });
  const expectNowServing = (name) => expect(getGroup(doctor, 'Now serving')).toContainText(name);

  await test.step('a pasted list and a file overfill the schedule, and the desk adds seats', async () => {
    await getButton(desk, 'Add appointments').click();
    await getButton(desk, 'Paste list').click();
    await getField(desk, 'List').fill(CHAT_LIST);
    await getButton(desk, 'Review rows').click();
    const [fileChooser] = await Promise.all([
      desk.waitForEvent('filechooser'),
      getButton(desk, 'Import file').click(),
    ]);
    await fileChooser.setFiles({
      name: 'list.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from('Age;NAME;Sex\n34 y;Mei Chen;F\n'),
    });
    await expect(getField(getGroup(desk, 'Row 4'), 'Name')).toHaveValue('Mei Chen');
    await getButton(desk, 'Save').click();
    await expect(getGroup(desk, 'Not booked')).toContainText('Schedule full');
    await getButton(desk, 'Add seats').click();
    await expect(getGroup(desk, 'Token 4')).toContainText('Mei Chen');
    await getButton(desk, 'Done').click();
  });

  await test.step('patients check in from the list and from search', async () => {
    await getButton(desk, 'Arrived: Omar Hassan').click();
    await expect(getGroup(doctor, 'Next')).toContainText('Omar Hassan');
    await server.query(
      `update appointments set arrived_at = arrived_at - interval '70 minutes' where schedule_id = $1`,
      [schedule.id],
    );
    await getField(desk, 'Search token, name or phone').fill('chloe');
    await expect(getButton(desk, /Chloé.*07700900102/)).toBeVisible();
    await auditScreen(desk, 'today-search-tablet');
    await getButton(desk, 'Arrived: Chloé Moreau').first().click();
    await getButton(desk, 'Clear').click();
    await expect(getGroup(desk, 'Token 1')).toContainText('Long wait');
  });

  await test.step('a returning patient walks in', async () => {
    await getButton(desk, 'Walk-in').click();
    await desk.keyboard.type('alvarez jose');
    await getButton(desk, /^José Álvarez.*61 y/).click();
    await getButton(desk, 'Save').click();
    await getButton(desk, 'Add seats').click();
    await expect(getGroup(getSheet(desk), 'Token')).toContainText('5');
    await getButton(desk, 'Done').click();
  });

  await test.step('a called patient has stepped out, and gets their position back', async () => {
    await getButton(doctor, 'Call next').click();
    await expectNowServing('Omar Hassan');
    await getButton(doctor, 'Not here').click();
    await expectNowServing('Chloé Moreau');
    await expect(getGroup(desk, 'Token 1')).toContainText('Stepped out');
    await auditScreen(desk, 'today-tablet');
    await getButton(desk, 'Arrived: Omar Hassan').click();
    await expect(getGroup(doctor, 'Next')).toContainText('Omar Hassan');
  });

  await test.step('the doctor undoes a call made by mistake, after a reload', async () => {
    await getButton(doctor, 'Call next').click();
    await expect(getText(doctor, 'Token 1 called')).toBeVisible();
    await doctor.reload();
    await getButton(doctor, 'Undo').click();
    await expectNowServing('Chloé Moreau');
    await expect(getGroup(desk, 'Token 2')).toContainText('In consultation');
  });

  await test.step("the walk-in turns out to be the returning patient's son", async () => {
    await getButton(desk, /José Álvarez/).click();
    await getButton(desk, 'Edit patient').click();
    await getField(desk, 'Name').fill('Lucas Álvarez');
    await auditScreen(desk, 'edit-patient-tablet');
    await getButton(desk, 'Save').click();
    await getButton(desk, 'This is a different person').click();
    await expect(getGroup(desk, 'Token')).toContainText('Lucas Álvarez');
    await getButton(desk, 'Back').click();
  });

  await test.step('the doctor pauses, and the desk tells the patients', async () => {
    await getButton(doctor, 'Pause').click();
    await auditScreen(doctor, 'pause');
    await getButton(doctor, 'Pause queue').click();
    await expect(getButton(doctor, 'Resume')).toBeVisible();
    await auditScreen(doctor, 'queue-delayed');
    await getButton(desk, 'Tell patients').click();
    await expect(getButton(desk, 'Call Ravi Iyer')).toBeVisible();
    await getButton(desk, 'Done').click();
  });

  await test.step('the doctor must leave: two patients move and the rest are cancelled', async () => {
    await getButton(doctor, 'Finish').click();
    await expect(getGroup(desk, 'Token 2')).toContainText('Finished');
    await getButton(desk, 'Change status').click();
    await getChoice(desk, 'Cancelled').click();
    await getButton(desk, 'Move patients first').click();
    await desk.getByRole('checkbox', { name: /Mei Chen/ }).click();
    await auditScreen(desk, 'move-patients-tablet');
    await getButton(desk, 'Choose schedule').click();
    await getChoice(desk, /10:00–13:00.*Dr Ben Silva/).click();
    await desk.getByRole('checkbox', { name: 'Still waiting here' }).click();
    await auditScreen(desk, 'move-target-tablet');
    await getButton(desk, 'Move 3 patients').click();
    await expect(getText(desk, 'Ravi Iyer: Schedule full')).toBeVisible();
    await expect(getGroup(desk, 'Tell Lucas Álvarez')).toContainText('Token 2');
    await auditScreen(desk, 'move-outcome-tablet');
    await getButton(desk, 'Done').click();
    await expect(getText(desk, '2 patients still open')).toBeVisible();
    await getField(desk, 'Reason').fill('Called to the hospital');
    await getButton(desk, 'Cancel schedule').click();
    await expect(getButton(desk, /^Message /)).toHaveCount(2);
    await getButton(desk, 'Done').click();
    await expect(getButton(doctor, 'Call next')).toBeHidden();
  });

  await test.step('the earlier patient is booked again for tomorrow', async () => {
    await clinic.addSchedule({ date: addDays(TODAY, 1), startTime: '08:00' });
    await openTab(desk, 'More');
    await getButton(desk, /^Patients/).click();
    await getButton(desk, /^José Álvarez/).click();
    await getButton(desk, 'Book again').click();
    await getChoice(desk, /08:00–13:00/).click();
    await getButton(desk, 'Save').click();
    await expect(getGroup(getSheet(desk), 'Token')).toContainText('1José Álvarez');
  });
});
