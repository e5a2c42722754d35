import { readFile } from 'node:fs/promises';
import { addDays, formatDate, getWeekday } from '@turnwell/domain';
import {
  auditScreen,
  expect,
  getButton,
  getChoice,
  getField,
  getGroup,
  getHeading,
  getSheet,
  getText,
  test,
  TODAY,
} from './support';

const NEXT_MONDAY = addDays(TODAY, 8 - getWeekday(TODAY));
const getMonday = (weekIndex) => addDays(NEXT_MONDAY, 7 * weekIndex);
const getCheckbox = (page, name) => page.getByRole('checkbox', { name, exact: true });
const getRowAction = (page, verb, date) =>
  getButton(page, new RegExp(`^${verb} ${formatDate(date)},`));

async function listSchedules(clinic) {
  return (await clinic.owner.get(`/schedules?fromDate=${TODAY}&limit=200`)).items;
}

async function createMondaySeries(clinic, weekCount) {
  const { created } = await clinic.owner.post('/schedule-series', {
    doctorId: clinic.doctor.id,
    weekdays: [1],
    fromDate: NEXT_MONDAY,
    toDate: getMonday(weekCount - 1),
    startTime: '09:00',
    endTime: '13:00',
    capacity: 20,
  });
  return created;
}

test("an owner sets up a doctor's quarter in one form, takes a week's leave, and exports a report", async ({
  clinic,
  openDevice,
}) => {
  await clinic.addSchedule({ date: getMonday(4), startTime: '12:00', endTime: '15:00' });
  const page = await openDevice('/manage', { member: clinic.owner });
  await getButton(page, 'Add schedule').click();
  await getField(page, 'Date').fill(NEXT_MONDAY);
  await getCheckbox(page, 'Repeat weekly').click();
  await expect(getCheckbox(page, 'Mon')).toBeChecked();
  await expect(getField(page, 'Until')).toHaveValue(addDays(getMonday(12), 6));
  await getCheckbox(page, 'Wed').click();
  await getCheckbox(page, 'Fri').click();
  await expect(getText(page, /^39 schedules/)).toBeVisible();
  await auditScreen(page, 'series-form');
  await getButton(page, 'Save').click();
  await expect(getSheet(page)).toContainText('38 schedules added');
  await expect(getSheet(page)).toContainText(
    `${formatDate(getMonday(4), 'withYear')}Overlaps another schedule`,
  );
  await auditScreen(page, 'series-outcome');
  await getButton(page, 'Done').click();

  const schedules = await listSchedules(clinic);
  expect(schedules.map(({ date }) => getWeekday(date))).toEqual(Array(13).fill([1, 3, 5]).flat());
  const [monday, wednesday, friday, mondayAfterLeave] = schedules.filter(
    ({ date }) => date >= getMonday(8),
  );
  await clinic.addAppointments(monday, [{ name: 'Amara Perera', phone: '+94 77 123 4567' }]);
  await clinic.addAppointments(wednesday, [
    { name: 'Omar Hassan', phone: '+94 71 765 4321' },
    { name: 'Chloé Moreau' },
  ]);

  await getButton(page, /^Doctor away/).click();
  await getField(page, 'First day away').fill(monday.date);
  await getField(page, 'Last day away').fill(TODAY);
  await expect(getText(page, 'The end date cannot be before the start date')).toBeVisible();
  await getField(page, 'Last day away').fill(addDays(monday.date, 6));
  await expect(getText(page, '3 schedules and 3 appointments')).toBeVisible();
  await auditScreen(page, 'absence');

  await getRowAction(page, 'Move patients of', monday.date).click();
  await getField(page, 'From date').fill(monday.date);
  const firstTarget = getSheet(page).getByRole('radio').first();
  await expect(firstTarget).toContainText(formatDate(mondayAfterLeave.date));
  await firstTarget.click();
  await getButton(page, 'Move 1 patient').click();
  await getButton(page, 'Done').click();

  await getButton(page, 'Cancel 3 schedules').click();
  await expect(getSheet(page)).toContainText('3 schedules and 2 appointments');
  await getButton(page, 'Cancel schedules').click();
  await expect(getSheet(page)).toContainText('Reason required');
  await getField(page, 'Reason').fill('Annual leave');
  await auditScreen(page, 'absence-reason');
  await getButton(page, 'Cancel schedules').click();
  await expect(getHeading(page, 'Tell patients')).toBeVisible();
  await expect(getText(page, /Omar Hassan/)).toBeVisible();
  await expect(getText(page, /Chloé Moreau/)).toBeVisible();
  await expect(getText(page, /Amara Perera/)).toBeHidden();
  await auditScreen(page, 'absence-outcome');
  await getButton(page, 'Done').click();
  await expect(getHeading(page, 'Manage clinic')).toBeVisible();

  const schedulesAfterLeave = await listSchedules(clinic);
  expect(schedulesAfterLeave.filter(({ status }) => status === 'cancelled')).toMatchObject(
    [monday, wednesday, friday].map(({ id }) => ({ id, statusNote: 'Annual leave' })),
  );
  expect(schedulesAfterLeave.filter(({ bookedCount }) => bookedCount > 0)).toMatchObject([
    { id: mondayAfterLeave.id, bookedCount: 1 },
  ]);

  await page.goto('/reports');
  await getChoice(page, 'Range').click();
  await getField(page, 'To').fill(getMonday(13));
  await expect(getGroup(page, 'Cancelled')).toContainText('2');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export CSV').click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /Chloé Moreau.*Cancelled.*\r\n.*Amara Perera.*Booked/,
  );
});

test('"this and following" changes only the edited fields, and lists what it left alone', async ({
  clinic,
  openDevice,
}) => {
  const series = await createMondaySeries(clinic, 4);
  await clinic.addAppointments(series[3], 3);
  const page = await openDevice('/manage/schedules', { member: clinic.owner });
  await expect(getText(page, /3\/20 booked/)).toBeVisible();
  await auditScreen(page, 'schedule-list');
  await getRowAction(page, 'Edit', series[2].date).click();
  await getField(page, 'Start').fill('10:30');
  await auditScreen(page, 'edit-schedule');
  await getButton(page, 'Save').click();
  await expect(getText(page, /10:30–13:00/)).toBeVisible();

  await getRowAction(page, 'Edit', series[1].date).click();
  await getChoice(page, 'This and following').click();
  await getField(page, 'Capacity').fill('2');
  await getButton(page, 'Save').click();
  await expect(getSheet(page)).toContainText(
    /2 schedules changed.*3 booked, above the new capacity/,
  );
  await getButton(page, 'Done').click();
  await expect(getText(page, /0\/2 booked/)).toHaveCount(2);
  expect(
    (await listSchedules(clinic)).map(({ startTime, capacity }) => [startTime, capacity]),
  ).toEqual([
    ['09:00', 20],
    ['09:00', 2],
    ['10:30', 2],
    ['09:00', 20],
  ]);
  await getRowAction(page, 'Edit', series[2].date).click();
  await expect(getField(page, 'Capacity')).toHaveValue('2');
});

test('deleting one schedule or the following ones keeps those with appointments', async ({
  clinic,
  openDevice,
}) => {
  const series = await createMondaySeries(clinic, 5);
  await clinic.addAppointments(series[2], 1);
  const page = await openDevice('/manage/schedules', { member: clinic.owner });
  await getRowAction(page, 'Delete', series[0].date).click();
  await getButton(page, 'Delete schedule').click();
  await expect(getSheet(page)).toBeHidden();
  await expect(getRowAction(page, 'Delete', series[0].date)).toBeHidden();

  await getRowAction(page, 'Delete', series[2].date).click();
  await getButton(page, 'Delete schedule').click();
  await expect(getSheet(page)).toContainText('This schedule has appointments.');
  await getChoice(page, 'This and following').click();
  await auditScreen(page, 'delete-schedule');
  await getButton(page, 'Delete schedules').click();
  await expect(getSheet(page)).toContainText(/2 schedules deleted.*Has appointments/);
  expect((await listSchedules(clinic)).map(({ id }) => id)).toEqual([series[1].id, series[2].id]);
});

test('an overnight schedule months ahead says "next day", and opens from Manage clinic', async ({
  clinic,
  openDevice,
}) => {
  const date = addDays(TODAY, 200);
  await clinic.addSchedule();
  await clinic.addSchedule({ date: addDays(date, 1), startTime: '05:00' });
  const page = await openDevice('/manage', { member: clinic.owner });
  await getButton(page, /^Schedules/).click();
  await getField(page, 'From date').fill(date);
  await getButton(page, 'Add schedule').click();
  await expect(getField(page, 'Date')).toHaveValue(date);
  await getField(page, 'Start').fill('22:00');
  await getField(page, 'End').fill('22:00');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'The end time must differ from the start time').first()).toBeVisible();

  await getField(page, 'End').fill('06:00');
  await expect(getText(page, 'Ends at 06:00 the next day.')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(getText(page, 'The doctor already has a schedule at that time.')).toBeVisible();
  await auditScreen(page, 'schedule-overnight');
  await getField(page, 'End').fill('02:00');
  await getButton(page, 'Save').click();

  await getButton(page, /22:00–02:00 next day/).click();
  await expect(getText(page, `Not today: ${formatDate(date)}`)).toBeVisible();
  await expect(getButton(page, 'Add appointments')).toBeEnabled();
});

test('the patients to tell survive a lost response and a reload', async ({
  clinic,
  openDevice,
}) => {
  await clinic.addAppointments(await clinic.addSchedule(), [{ name: 'Omar Hassan' }]);
  await clinic.addDoctor();
  const page = await openDevice('/manage/absence', {
    member: clinic.owner,
    viewport: { width: 1024, height: 768 },
  });
  await page.route(
    '**/doctors/*/absence',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await getChoice(page, 'Dr Anika Rao').click();
  await getButton(page, 'Cancel 1 schedule').click();
  await getField(page, 'Reason').fill('Unwell');
  await auditScreen(page, 'absence-tablet');
  await getButton(page, 'Cancel schedules').click();
  await expect(getSheet(page).getByRole('alert')).toBeVisible();
  await getButton(page, 'Cancel schedules').click();
  await expect(getGroup(page, 'Tell Omar Hassan')).toBeVisible();
  await page.reload();
  await expect(getGroup(page, 'Tell Omar Hassan')).toBeVisible();

  await page.goto('/manage/absence');
  await getChoice(page, 'Dr Anika Rao').click();
  await getButton(page, 'Already cancelled? Tell patients').click();
  await expect(getGroup(page, 'Tell Omar Hassan')).toBeVisible();
});
