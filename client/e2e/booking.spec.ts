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
import {
  dropResponse,
  getRowField,
  getSummaryHeading,
  interceptBookings,
  listAppointments,
} from './support/bookings';

const LONG_NAME =
  'Herath Mudiyanselage Dona Chamari Nilanthi Kumari Wickramasinghe Bandaranayakage';
const NAMES = ['Amara Perera', LONG_NAME, 'Chloé Moreau', 'Omar Hassan'];
let schedule, openBatchForm, listNames;

test.beforeEach(async ({ clinic, openDevice }) => {
  schedule = await clinic.addSchedule({ capacity: 3 });
  const member = await clinic.addMember('receptionist');
  openBatchForm = (options) => openDevice(`/schedules/${schedule.id}/add`, { member, ...options });
  listNames = async () =>
    (await listAppointments(clinic, schedule)).map(({ patient }) => patient.name);
});

async function fillNames(page, names) {
  for (const [index, name] of names.entries()) {
    if (index > 0) await getButton(page, 'Add row').click();
    await getRowField(page, index + 1, 'Name').fill(name);
  }
}

/** Two patients of another schedule who share a phone. */
async function addRelatives(clinic) {
  const appointments = await clinic.addAppointments(
    await clinic.addSchedule({ startTime: '15:00', endTime: '16:00' }),
    [
      { name: 'Amara Perera', phone: '077 123 4567', age: 34 },
      { name: 'Nimal Perera', phone: '077 123 4567', age: 6 },
    ],
  );
  return appointments.map(({ patient }) => patient);
}

test('acceptance 2: of 4 rows, 3 get tokens 1–3 and 1 is rejected as Schedule full', async () => {
  const page = await openBatchForm();
  await expect(getRowField(page, 1, 'Name')).toBeVisible();
  await auditScreen(page, 'batch-empty');
  await fillNames(page, NAMES);
  await getButton(page, 'Save').click();

  await expect(getSummaryHeading(page)).toHaveText('3 appointments created');
  for (const token of [1, 2, 3]) {
    await expect(getGroup(page, `Token ${token}`)).toContainText(NAMES[token - 1]);
    await expect(getButton(page, `QR code for token ${token}`)).toBeVisible();
  }
  await expect(getGroup(page, 'Not booked')).toContainText('Omar HassanSchedule full');
  expect(await listNames()).toEqual(NAMES.slice(0, 3));
  await auditScreen(page, 'batch-summary');
  for (const name of ['Done', 'Add more']) {
    await getButton(page, name).click();
    await expect(getSheet(page)).toContainText('Continue without adding seats?');
    await getButton(page, 'Go back').click();
  }

  await interceptBookings(page, dropResponse);
  await getButton(page, 'Add seats').click();
  await getButton(page, 'Retry').click();
  await expect(getSummaryHeading(page)).toHaveText('4 appointments created');
  await expect(getGroup(page, 'Not booked')).toBeHidden();
  await getButton(page, 'Done').click();
  await expect(getText(page, '4/4 booked')).toBeVisible();
  expect(await listNames()).toEqual(NAMES);
});

test('acceptance 3: a row without a name shows Name required and nothing is saved', async () => {
  const page = await openBatchForm();
  await getButton(page, 'Save').click();
  await expect(getGroup(page, 'Row 1')).toContainText('Name required');

  await fillNames(page, [NAMES[0], ' ', NAMES[2]]);
  await getButton(page, 'Save').click();
  await expect(getGroup(page, 'Row 2')).toContainText('Name required');
  await expect(getRowField(page, 2, 'Name')).toBeFocused();
  await expect(getText(page, 'Check row 2')).toBeVisible();
  expect(await listNames()).toEqual([]);
  await auditScreen(page, 'batch-error');

  await getButton(page, 'Remove row 2').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save').click();
  await expect(getSummaryHeading(page)).toBeVisible();
  expect(await listNames()).toEqual([NAMES[0], NAMES[2]]);
});

test('a response lost after the commit locks the rows, and Retry books nothing twice', async () => {
  const page = await openBatchForm();
  const keys = await interceptBookings(page, dropResponse, (route) =>
    route.fulfill({ status: 429, json: { code: 'rate_limited' } }),
  );
  await fillNames(page, [NAMES[0]]);
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Retry')).toBeEnabled();
  expect(await listNames()).toEqual([NAMES[0]]);
  await auditScreen(page, 'batch-unconfirmed');
  await getButton(page, 'Back').click();
  await expect(getSheet(page)).toContainText('may have been saved');
  await getButton(page, 'Stay').click();

  await getButton(page, 'Retry').click();
  await expect(getText(page, 'Too many attempts')).toBeVisible();
  await expect(getRowField(page, 1, 'Name')).not.toBeEditable();
  for (const name of ['Add row', 'Paste list']) await expect(getButton(page, name)).toBeDisabled();
  await getButton(page, 'Retry').click();
  await expect(getGroup(page, 'Token 1')).toContainText(NAMES[0]);

  await getButton(page, 'Add more').click();
  await fillNames(page, [NAMES[2]]);
  await getButton(page, 'Save').click();
  await expect(getGroup(page, 'Token 2')).toContainText(NAMES[2]);
  expect(await listNames()).toEqual([NAMES[0], NAMES[2]]);
  expect(keys.map((key) => key === keys[0])).toEqual([true, true, true, false]);
});

test('after a timeout, a 409 unlocks the rows with a new key', async ({ clinic }) => {
  const page = await openBatchForm();
  const setStatus = (status) => clinic.owner.post(`/schedules/${schedule.id}/status`, { status });
  const keys = await interceptBookings(page, () => setStatus('completed'));
  await fillNames(page, [NAMES[0]]);
  await getButton(page, 'Save').click();
  await expect(getText(page, 'took too long')).toBeVisible({ timeout: 40_000 });
  await getButton(page, 'Retry').click();
  await expect(getText(page, 'This schedule is completed or cancelled.')).toBeVisible();

  await setStatus('running');
  await fillNames(page, [NAMES[2]]);
  await getButton(page, 'Save').click();
  await expect(getGroup(page, 'Token 1')).toContainText(NAMES[2]);
  expect(keys.map((key) => key === keys[0])).toEqual([true, true, false]);
});

test('the batch form works from the keyboard alone, with suggestions', async ({ clinic }) => {
  const [, nimal] = await addRelatives(clinic);
  const page = await openBatchForm({ viewport: { width: 1280, height: 720 } });
  const pressKeys = async (...keys) => {
    for (const key of keys) await page.keyboard.press(key);
  };
  await expect(getRowField(page, 1, 'Name')).toBeFocused();
  await page.keyboard.type('Kamala Perera\n');
  await expect(getRowField(page, 1, 'Phone')).toBeFocused();
  await page.keyboard.type('0771234567');
  await expect(getGroup(page, 'Returning patients')).toContainText('34 y · 077 123 4567');
  await pressKeys('Tab', '0', 'Tab', 'Enter', 'Tab', 'Tab', 'Tab');
  await page.keyboard.type('Newborn check\n');
  await expect(getRowField(page, 2, 'Name')).toBeFocused();
  await page.keyboard.type('perera');
  await expect(getGroup(getGroup(page, 'Row 2'), 'Returning patients')).toContainText('Nimal');
  await pressKeys('ArrowDown', 'ArrowDown');
  await auditScreen(page, 'batch-wide');
  await pressKeys('Enter');
  await expect(getRowField(page, 2, 'Note')).toBeFocused();
  await pressKeys('Enter', 'Shift+Tab', 'Enter');
  await expect(getGroup(page, 'Row 3')).toBeHidden();
  await expect(getRowField(page, 2, 'Note')).toBeFocused();
  await pressKeys('Tab', 'Tab', 'Enter');

  await expect(getSummaryHeading(page)).toHaveText('2 appointments created');
  expect(await listAppointments(clinic, schedule)).toMatchObject([
    {
      note: 'Newborn check',
      patient: { name: 'Kamala Perera', phone: '0771234567', age: 0, sex: 'female' },
    },
    { patient: nimal },
  ]);
});

test('a walk-in takes two taps and a name, and a full schedule offers Add seats', async ({
  clinic,
  openDevice,
}) => {
  await clinic.addAppointments(schedule, 2);
  const page = await openDevice('/queue', {
    member: await clinic.addMember('doctor', clinic.doctor.id),
  });
  await getButton(page, 'Walk-in').click();
  await expect(getField(page, 'Name')).toBeFocused();
  await page.keyboard.type(LONG_NAME);
  await getButton(page, 'Save').click();
  await expect(getGroup(page, 'Token')).toContainText(`Arrived3${LONG_NAME}`);
  await expect(getButton(page, 'Print slip for token 3')).toBeVisible();
  await auditScreen(page, 'walk-in-token');

  await getButton(page, 'Next walk-in').click();
  await expect(getField(page, 'Name')).toBeFocused();
  await page.keyboard.type('Omar Hassan\n');
  await expect(getGroup(page, 'Not booked')).toContainText('Schedule full');
  await auditScreen(page, 'walk-in-full');
  await getButton(page, 'Add seats').click();
  await expect(getGroup(page, 'Token')).toContainText('Arrived4Omar Hassan');
  await getButton(page, 'Done').click();
  await expect(getGroup(page, 'Next')).toContainText(LONG_NAME);
});

test('a returning walk-in keeps their record or booking, also through a lost response', async ({
  clinic,
  openDevice,
}) => {
  const [amara, nimal] = await addRelatives(clinic);
  await clinic.addAppointments(schedule, [{ patientId: amara.id }]);
  const page = await openDevice(`/schedules/${schedule.id}`, { member: clinic.owner });
  await interceptBookings(page, dropResponse);
  const sheet = getSheet(page);
  await getButton(page, 'Walk-in').click();
  await getField(page, 'Phone').fill('4567');
  await expect(getButton(sheet, /Perera/)).toHaveCount(2);
  await auditScreen(page, 'walk-in-suggestions');
  await getButton(sheet, /Nimal/).click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Retry')).toBeEnabled();
  await expect(getButton(page, 'Change patient')).toBeDisabled();
  await auditScreen(page, 'walk-in-unconfirmed');
  await getButton(page, 'Retry').click();
  await expect(getGroup(page, 'Token')).toContainText('2Nimal Perera');

  await getButton(page, 'Next walk-in').click();
  await getField(page, 'Name').fill('per');
  await getButton(sheet, /Nimal/).click();
  await getButton(page, 'Change patient').click();
  await getButton(sheet, /Amara/).click();
  await getButton(page, 'Save').click();
  await expect(sheet).toContainText('Already booked on this schedule: token 1');
  await auditScreen(page, 'walk-in-already-booked');
  await getButton(sheet, 'Arrived').click();
  await expect(sheet).toContainText('token 1, arrived');
  expect(await listAppointments(clinic, schedule)).toMatchObject([
    { token: 2, patientId: nimal.id, status: 'arrived' },
    { token: 1, patientId: amara.id, status: 'arrived' },
  ]);
});
