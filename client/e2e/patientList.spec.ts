import {
  auditScreen,
  expect,
  getButton,
  getChoice,
  getField,
  getGroup,
  getSheet,
  getText,
  test,
} from './support';
import { getRowField, getSummaryHeading, listAppointments } from './support/bookings';

let schedule, page;

test.beforeEach(async ({ clinic, openDevice }) => {
  schedule = await clinic.addSchedule({ capacity: 200 });
  page = await openDevice(`/schedules/${schedule.id}/add`, { member: clinic.owner });
});

function createCsv(rowCount) {
  const lines = Array.from({ length: rowCount }, (_, index) => `Patient ${index + 1},0771234567`);
  return ['Name,Phone', ...lines].join('\n');
}

async function pasteList(text) {
  await getButton(page, 'Paste list').click();
  await getField(page, 'List').fill(text);
  await getButton(page, 'Review rows').click();
}

async function importFile(buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Import file').click();
  await (await fileChooser).setFiles({ name: 'list.csv', mimeType: 'text/csv', buffer });
}

test('a pasted chat message joins the typed rows, and nothing is saved until Save', async ({
  clinic,
}) => {
  await getRowField(page, 1, 'Name').fill('Ruwan Dias');
  await pasteList('For tomorrow\n1. Amara Perera 0771234567\n2. Omar Hassan 45 M - fever');
  await expect(getText(page, 'Not read as a patient: “For tomorrow”.')).toBeVisible();
  await expect(getRowField(page, 2, 'Phone')).toHaveValue('0771234567');
  expect(await listAppointments(clinic, schedule)).toEqual([]);
  await auditScreen(page, 'list-review');

  await getButton(page, 'Save').click();
  await expect(getSummaryHeading(page)).toBeVisible();
  expect(await listAppointments(clinic, schedule)).toMatchObject([
    { patient: { name: 'Ruwan Dias' } },
    { patient: { name: 'Amara Perera', phone: '0771234567' } },
    { patient: { name: 'Omar Hassan', age: 45, sex: 'male' }, note: 'fever' },
  ]);
});

test("a file's unreadable values stay in their row until they are corrected", async ({
  clinic,
}) => {
  await importFile(
    Buffer.from(
      '\ufeffFriday\r\nSEX;Age;Name;Mobile\r\nF;34.0;Chloé;0612345678\r\n;;;\r\nx;6 months;अनिल;7.71E+08',
    ),
  );
  const row = getGroup(page, 'Row 2');
  await expect(row).toContainText(/spreadsheet shortened.*whole years.*“x” was not understood/);
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Show').click();
  await expect(getRowField(page, 2, 'Phone')).toBeFocused();
  await auditScreen(page, 'list-problems');
  await pasteList('Ruwan Dias');
  await expect(row).toContainText('spreadsheet shortened');

  await getButton(page, 'Save').click();
  await expect(getRowField(page, 2, 'Phone')).toBeFocused();
  await expect(getRowField(page, 2, 'Age')).toHaveValue('6 months');
  await expect(getChoice(row, /^x$/)).toBeChecked();
  await getRowField(page, 2, 'Phone').fill('');
  await getRowField(page, 2, 'Age').fill('0');
  await getChoice(row, 'Not given').click();
  await expect(getText(page, 'Check row')).toBeHidden();
  await getButton(page, 'Save').click();
  await expect(getSummaryHeading(page)).toBeVisible();
  expect(await listAppointments(clinic, schedule)).toMatchObject([
    { patient: { name: 'Chloé', phone: '0612345678', age: 34, sex: 'female' } },
    { patient: { name: 'अनिल', phone: null, age: 0, sex: 'unspecified' } },
    { patient: { name: 'Ruwan Dias' } },
  ]);
});

test('a list of over 50 rows says how many remain and offers them next', async ({ clinic }) => {
  await importFile(Buffer.from(createCsv(62)));
  await expect(getText(page, '12 more rows will be offered')).toBeVisible();
  await expect(getButton(page, 'Add row')).toBeHidden();
  await getButton(page, 'Save').click();
  await expect(getSummaryHeading(page)).toHaveText('50 appointments created');
  await getButton(page, 'Done').click();
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Next 12 rows').click();
  await expect(getRowField(page, 1, 'Name')).toHaveValue('Patient 51');
  await getButton(page, 'Save').click();
  await expect(getSummaryHeading(page)).toHaveText('12 appointments created');
  expect(await listAppointments(clinic, schedule)).toMatchObject(
    Array.from({ length: 62 }, (_, index) => ({
      token: index + 1,
      patient: { name: `Patient ${index + 1}` },
    })),
  );
});

test('a list over a limit, or not in UTF-8, is refused with the cause', async () => {
  await importFile(Buffer.from('Name\nChloé', 'latin1'));
  await expect(page.getByRole('alert')).toContainText('CSV UTF-8');
  await importFile(Buffer.alloc(1024 * 1024 + 1, 'a'));
  await expect(page.getByRole('alert')).toContainText('at most 1 MB');
  await expect(getRowField(page, 1, 'Name')).toHaveValue('');
  await pasteList(createCsv(201));
  await expect(getSheet(page)).toContainText('at most 200 rows');
  await auditScreen(page, 'list-paste');
});
