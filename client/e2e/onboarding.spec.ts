import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { BUILD_DIRECTORY } from '../../server/dev/serverProcess';
import {
  auditScreen,
  createAccount,
  expect,
  generateEmail,
  getButton,
  getChoice,
  getField,
  getHeading,
  getSheet,
  getText,
  PASSWORD,
  signIn,
  submitSignIn,
  test,
  TIMEZONE,
} from './support';

async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel))
    await getField(page, label).fill(value);
}

test('acceptance 1: a new owner creates a clinic, a doctor and a schedule that Today shows', async ({
  server,
  openDevice,
}) => {
  const email = generateEmail('owner');
  execFileSync(
    process.execPath,
    [
      path.join(BUILD_DIRECTORY, 'createOwner.js'),
      '--email',
      email,
      '--name',
      'Olivia',
      '--password-stdin',
    ],
    { env: { ...process.env, ...server.settings }, input: PASSWORD },
  );
  const page = await openDevice('/sign-in', { timezoneId: TIMEZONE });
  await submitSignIn(page, email);

  await fillFields(page, { 'Clinic name': 'Hill Street Clinic', Area: 'Kandy' });
  await auditScreen(page, 'create-clinic');
  await getButton(page, 'Create clinic').click();
  await expect(getText(page, 'Choose public or private')).toBeVisible();
  await expect(getText(page, /^Not saved/)).toBeInViewport();
  await auditScreen(page, 'create-clinic-error');
  await getChoice(page, /^Public/).click();
  await getButton(page, 'Create clinic').click();

  await expect(getText(page, 'Step 2 of 3')).toBeVisible();
  await fillFields(page, { Name: 'Dr Olivia Perera', Specialty: 'General practice' });
  await page.getByRole('checkbox', { name: 'This is me' }).click();
  await auditScreen(page, 'first-doctor');
  await getButton(page, 'Add doctor').click();

  await expect(getText(page, 'Step 3 of 3')).toBeVisible();
  await getField(page, 'Capacity').fill('3');
  await auditScreen(page, 'first-schedule');
  await getButton(page, 'Save').click();

  await expect(getHeading(page, 'Today')).toBeVisible();
  await expect(getButton(page, /Dr Olivia Perera/)).toContainText(/Scheduled.*0\/3 booked/);
  const { memberships } = await (await signIn(server, email)).api.get('/me');
  expect(memberships).toMatchObject([
    {
      clinicName: 'Hill Street Clinic',
      timezone: TIMEZONE,
      role: 'owner',
      doctorId: expect.any(String),
    },
  ]);
});

test('an account without a clinic can sign out, and leaves no draft', async ({
  server,
  openDevice,
}) => {
  const account = await createAccount(server);
  const page = await openDevice('/', { member: account });
  await getField(page, 'Clinic name').fill('Unsaved');
  await getButton(page, 'Sign out').click();
  await submitSignIn(page, account.email);
  await expect(getField(page, 'Clinic name')).toHaveValue('');
});

test('an owner creates a further, private clinic in a timezone found by city', async ({
  clinic,
  openDevice,
}) => {
  const page = await openDevice('/create-clinic', { member: clinic.owner });
  await fillFields(page, { 'Clinic name': 'Clínica Paulista', Area: 'Centro' });
  // Chromium reports this zone by its obsolete name, Asia/Katmandu.
  await getButton(page, 'Timezone, Asia/Kathmandu').click();
  await getField(page, 'Country or city').fill('atlantis');
  await expect(getSheet(page)).toContainText('Nothing found');
  await getField(page, 'Country or city').fill('braz');
  await auditScreen(page, 'timezone-search');
  await getField(page, 'Country or city').fill(' SAO paulo');
  await getButton(page, /São Paulo/).click();
  await getChoice(page, /^Private/).click();
  await getButton(page, 'Create clinic').click();

  await expect(getText(page, 'Step 2 of 3')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Clínica Paulista')).toBeVisible();
  await expect(getText(page, 'No doctors yet')).toBeVisible();
  const { memberships } = await clinic.owner.api.get('/me');
  const { clinicId } = memberships.find((membership) => membership.clinicId !== clinic.id);
  expect(await clinic.owner.api.get(`/clinics/${clinicId}`)).toMatchObject({
    timezone: 'America/Sao_Paulo',
    isPublic: false,
  });
});

test('editing the clinic keeps a field that another device changed meanwhile', async ({
  clinic,
  openDevice,
}) => {
  const page = await openDevice('/manage', { member: clinic.owner });
  await getButton(page, /Lakeside Clinic/).click();
  await getField(page, 'Clinic name').fill('Lakeside Family Clinic');
  await clinic.owner.patch('', { isPublic: false });
  await getChoice(page, 'Arabic').click();
  await auditScreen(page, 'edit-clinic');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /Lakeside Family Clinic/)).toContainText('Kandy · Private · Arabic');
  await auditScreen(page, 'manage');
});

test('an owner adds, links, unlinks and deletes a doctor', async ({ clinic, openDevice }) => {
  const name = `Dr ${'Wickramasinghe '.repeat(5)}Jr`;
  const page = await openDevice('/manage', { member: clinic.owner });
  const doctorRow = getButton(page, /Wickramasinghe/);
  const selfCheckbox = page.getByRole('checkbox', { name: 'This is me' });
  await getButton(page, 'Add doctor').click();
  await fillFields(page, { Name: name, Specialty: 'Cardiology', 'Room (optional)': '4' });
  await getButton(page, 'Add doctor').click();
  await expect(doctorRow).toContainText('Cardiology · Room 4');

  await doctorRow.click();
  await getField(page, 'Room (optional)').clear();
  await selfCheckbox.click();
  await auditScreen(page, 'edit-doctor');
  await getButton(page, 'Save').click();
  await expect(doctorRow).toContainText('(you)');
  await expect(doctorRow).not.toContainText('Room');
  await doctorRow.scrollIntoViewIfNeeded();
  await auditScreen(page, 'manage-doctors');

  await doctorRow.click();
  await selfCheckbox.click();
  await getButton(page, 'Save').click();
  await expect(doctorRow).not.toContainText('(you)');

  await doctorRow.click();
  await getField(page, 'Specialty').fill('Unsaved');
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete doctor').click();
  await expect(getButton(page, /Dr Anika Rao/)).toBeVisible();
  await expect(doctorRow).toBeHidden();
});

test('a doctor with appointments cannot be deleted, only made inactive', async ({
  clinic,
  openDevice,
}) => {
  await clinic.addAppointments(await clinic.addSchedule(), 1);
  const page = await openDevice('/manage', { member: clinic.owner });
  await getButton(page, /Dr Anika Rao/).click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete doctor').click();
  await expect(getText(page, /Make them inactive instead/)).toBeVisible();
  await getButton(page, 'Make inactive').click();
  await getButton(getSheet(page), 'Make inactive').click();
  await expect(getButton(page, 'Make active')).toBeEnabled();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /Dr Anika Rao/)).toContainText('Inactive');
  await getButton(page, 'Add schedule').click();
  await expect(getText(page, 'No active doctor')).toBeVisible();

  await page.goto(`/manage/doctors/${clinic.doctor.id}`);
  await getButton(page, 'Make active').click();
  await expect(getButton(page, 'Make inactive')).toBeEnabled();
});

test("an owner's addresses refuse other roles, and follow a role change without a reload", async ({
  clinic,
  openDevice,
}) => {
  const member = await clinic.addMember('receptionist');
  const page = await openDevice('/manage', { member });
  const refusal = getText(page, 'Only an owner can open this');
  await expect(refusal).toBeVisible();
  await auditScreen(page, 'no-access');
  for (const ownerPath of ['/staff', '/activity']) {
    await page.goto(ownerPath);
    await expect(refusal).toBeVisible();
  }
  await page.goto('/reports');
  await expect(getText(page, 'Only owners and doctors can open this')).toBeVisible();
  await page.goto('/create-clinic');
  await expect(getText(page, 'Only an owner can create a clinic')).toBeVisible();
  await page.goto('/manage/schedules/new');
  await expect(refusal).toBeVisible();

  await clinic.owner.patch(`/staff/${member.staffId}`, { role: 'owner' });
  await getField(page, 'Capacity').fill('5');
  await clinic.owner.patch(`/staff/${member.staffId}`, {
    role: 'doctor',
    doctorId: clinic.doctor.id,
  });
  await expect(refusal).toBeVisible();
  await getButton(page, 'Go to Today').click();
  await expect(getHeading(page, 'Today')).toBeVisible();
});
