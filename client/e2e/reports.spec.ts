import { readFile } from 'node:fs/promises';
import { addDays } from '@turnwell/domain';
import {
  auditScreen,
  expect,
  getButton,
  getChoice,
  getField,
  getGroup,
  getText,
  openTab,
  test,
  TODAY,
} from './support';

/** Two doctors today. Dr Rao saw two patients, one left and one cancelled; Dr Silva saw one. */
async function runSampleDay(clinic) {
  const schedule = await clinic.addSchedule();
  const otherSchedule = await clinic.addSchedule({ doctorId: (await clinic.addDoctor()).id });
  const appointments = [
    ...(await clinic.addAppointments(schedule, [
      { name: '=अमारा' },
      { name: 'Omar' },
      { name: 'Mei' },
      { name: 'Tara' },
    ])),
    ...(await clinic.addAppointments(otherSchedule, 1)),
  ];
  const seen = ['arrived', 'in_consultation', 'finished'];
  for (const [index, statuses] of [
    seen,
    seen,
    ['arrived', 'no_show'],
    ['cancelled'],
    seen,
  ].entries()) {
    for (const status of statuses)
      await clinic.owner.post(`/appointments/${appointments[index].id}/status`, { status });
  }
  return schedule;
}

test('an owner reads a report, exports it, and finds the export under Activity', async ({
  clinic,
  openDevice,
}) => {
  await runSampleDay(clinic);
  const page = await openDevice('/more', { member: clinic.owner });
  await expect(getButton(page, /^Reports/)).toBeVisible();
  await auditScreen(page, 'more');
  await getButton(page, /^Reports/).click();
  await expect(getGroup(page, 'Patients seen')).toContainText('3');
  await expect(getGroup(page, 'Came but not seen')).toContainText('1');
  await auditScreen(page, 'reports');
  const chart = page.getByRole('img', { name: /^Patients per day. Highest: 3/ });
  await expect(chart.locator('svg').first()).toBeVisible();
  await page.getByRole('img', { name: /^Arrivals by hour/ }).scrollIntoViewIfNeeded();
  await auditScreen(page, 'report-charts');
  await getButton(page, 'Table: Arrivals by hour').click();
  await expect(getText(page, /^1[01]:00$/).first()).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export CSV').click(),
  ]);
  const csv = await readFile(await download.path(), 'utf8');
  expect(csv).toMatch(/^\uFEFFDate,/);
  expect(csv).toContain(`,'=अमारा,`);
  await getButton(page, 'Back').click();
  await getButton(page, /^Activity/).click();
  await expect(getText(page, 'Appointments exported')).toBeVisible();
  await auditScreen(page, 'activity');
});

test('a range without schedules shows dashes, and a reversed range names its fault', async ({
  clinic,
  openDevice,
}) => {
  const page = await openDevice('/reports', { member: clinic.owner });
  await expect(getGroup(page, 'Patients seen')).toContainText('–');
  await getChoice(page, 'Range').click();
  await auditScreen(page, 'reports-empty');
  await getField(page, 'From').fill(addDays(TODAY, 1));
  await expect(getText(page, 'The end date cannot be before the start date')).toBeVisible();
});

test('a doctor completes a schedule, sees its summary, and reads only their own report', async ({
  clinic,
  openDevice,
}) => {
  const schedule = await runSampleDay(clinic);
  const page = await openDevice(`/schedules/${schedule.id}`, {
    member: await clinic.addMember('doctor', clinic.doctor.id),
  });
  await getButton(page, 'Change status').click();
  await getChoice(page, 'Completed').click();
  await getButton(page, 'Complete schedule').click();
  await expect(getGroup(page, 'Patients seen')).toContainText('2');
  await auditScreen(page, 'schedule-summary');
  await getButton(page, 'Done').click();

  await getButton(page, 'Back').click();
  await openTab(page, 'More');
  await getButton(page, /^Reports/).click();
  await expect(getGroup(page, 'Patients seen')).toContainText('2');
  await expect(getButton(page, 'Export CSV')).toBeHidden();
});
