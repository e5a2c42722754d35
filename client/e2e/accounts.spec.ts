import {
  auditScreen,
  createClinic,
  expect,
  generateEmail,
  getButton,
  getChoice,
  getField,
  getHeading,
  getSheet,
  getText,
  joinClinic,
  openTab,
  PASSWORD,
  signIn,
  submitSignIn,
  test,
} from './support';

const NEW_PASSWORD = 'a different long password';

test('Sign in explains each refusal, then offers a choice of clinics', async ({
  server,
  clinic,
  openDevice,
}) => {
  await joinClinic(
    server,
    await createClinic(server, { name: 'Hillview Clinic' }),
    clinic.owner,
    'receptionist',
  );
  const page = await openDevice('/');
  await openTab(page, 'Sign in');
  await auditScreen(page, 'sign-in');
  await submitSignIn(page, generateEmail());
  await expect(getText(page, 'Ask your clinic administrator for access.')).toBeVisible();
  await submitSignIn(page, clinic.owner.email, 'not the password');
  await expect(getText(page, 'Wrong password.')).toBeVisible();
  await submitSignIn(page, ` ${clinic.owner.email.toUpperCase()} `);

  await getButton(page, /Hillview Clinic/).click();
  await openTab(page, 'More');
  await getButton(page, 'Switch clinic').click();
  await expect(getButton(page, /Hillview Clinic/)).toContainText('Current');
  await auditScreen(page, 'switch-clinic');
  await getButton(page, /Lakeside Clinic/).click();
  await page.goto('/switch-clinic');
  await expect(getButton(page, /Lakeside Clinic/)).toContainText('Current');
  await getButton(page, 'Create a clinic').click();
  await expect(page).toHaveURL('/create-clinic');
});

test("an invited doctor joins from the mail's link", async ({ server, clinic, openDevice }) => {
  await clinic.addSchedule();
  const email = generateEmail('anika+work');
  const ownerPage = await openDevice('/staff', { member: clinic.owner });
  await expect(getText(ownerPage, 'Only you so far')).toBeVisible();
  await getButton(ownerPage, 'Invite someone').click();
  await getField(ownerPage, 'E-mail').fill(clinic.owner.email);
  await getButton(ownerPage, 'Send invitation').click();
  await expect(getText(ownerPage, 'already invited or on the staff')).toBeVisible();
  await getField(ownerPage, 'E-mail').fill(email);
  await getChoice(ownerPage, 'Doctor').click();
  await getButton(ownerPage, 'Send invitation').click();
  await expect(getText(ownerPage, 'Choose a doctor')).toBeVisible();
  await getChoice(ownerPage, 'Dr Anika Rao').click();
  await auditScreen(ownerPage, 'staff-invite');
  await getButton(ownerPage, 'Send invitation').click();
  await expect(getHeading(ownerPage, 'Invited (1)')).toBeVisible();
  await expect(getText(ownerPage, 'Invitation sent')).toBeHidden();
  await auditScreen(ownerPage, 'staff');

  const page = await openDevice((await server.waitForMail(email)).link);
  await expect(getField(page, 'E-mail')).toHaveValue(email);
  await getField(page, 'Your name').fill('Anika Rao');
  await auditScreen(page, 'accept-invitation');
  await getField(page, 'Password').fill(NEW_PASSWORD);
  await getButton(page, 'Join the clinic').click();
  await expect(getButton(page, /Dr Anika Rao.*0\/20 booked/)).toBeVisible();
  await expect(page).toHaveURL('/');
  await expect(getHeading(ownerPage, 'Members (2)')).toBeVisible();
});

test('a resent invitation replaces the first code, and a withdrawn one has none', async ({
  server,
  clinic,
  openDevice,
}) => {
  const invite = async () => {
    const member = await clinic.owner.post('/staff', {
      email: generateEmail(),
      role: 'receptionist',
    });
    return { ...member, code: (await server.waitForMail(member.email)).code };
  };
  const [resent, withdrawn] = [await invite(), await invite()];
  const ownerPage = await openDevice('/staff', { member: clinic.owner });
  await getButton(ownerPage, new RegExp(withdrawn.email)).click();
  await getChoice(ownerPage, 'Owner').click();
  await getButton(ownerPage, 'Withdraw invitation').click();
  await getButton(ownerPage, 'Withdraw').click();
  await expect(getHeading(ownerPage, 'Invited (1)')).toBeVisible();
  await getButton(ownerPage, new RegExp(resent.email)).click();
  await auditScreen(ownerPage, 'staff-invitation');
  await getButton(ownerPage, 'Resend invitation').click();
  const { code } = await server.waitForMail(resent.email);

  const page = await openDevice('/sign-in');
  await getButton(page, 'I have an invitation').click();
  await expect(getField(page, 'Code')).toBeVisible();
  await getField(page, 'Password').fill(NEW_PASSWORD);
  for (const invitation of [withdrawn, resent]) {
    await getField(page, 'E-mail').fill(invitation.email);
    await getField(page, 'Code').fill(invitation.code);
    await expect(getText(page, 'This code is wrong or has expired')).toBeHidden();
    await getButton(page, 'Join the clinic').click();
    await expect(getText(page, 'This code is wrong or has expired')).toBeVisible();
  }
  await getField(page, 'Code').fill(` ${[...code.toLowerCase()].join(' ')} `);
  await getButton(page, 'Join the clinic').click();
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
});

test("an invitation accepted on a signed-in device ends the other user's session", async ({
  server,
  clinic,
  openDevice,
}) => {
  const email = generateEmail();
  await clinic.owner.post('/staff', { email, role: 'receptionist' });
  const ownerTab = await openDevice('/staff', { member: clinic.owner });
  await expect(getHeading(ownerTab, 'Invited (1)')).toBeVisible();
  const page = await ownerTab.context().newPage();
  await page.goto((await server.waitForMail(email)).link);
  await expect(getText(page, 'Olivia Owner is signed in on this device.')).toBeVisible();
  await getField(page, 'Your name').fill('Rita Reception');
  await getField(page, 'Password').fill(NEW_PASSWORD);
  await getButton(page, 'Join the clinic').click();

  for (const tab of [page, ownerTab]) {
    await openTab(tab, 'More');
    await expect(getButton(tab, /Rita Reception/)).toBeVisible();
  }
  await expect
    .poll(() => clinic.owner.api.send('GET', '/me'))
    .toMatchObject({ code: 'unauthenticated' });
});

test('a signed-in user joins a second clinic with their current password', async ({
  server,
  clinic,
  openDevice,
}) => {
  const member = await clinic.addMember('receptionist');
  const secondClinic = await createClinic(server, { name: 'Hillview Clinic' });
  await secondClinic.owner.post('/staff', { email: member.email, role: 'owner' });
  const page = await openDevice((await server.waitForMail(member.email)).link, { member });
  await getField(page, 'Password').fill(NEW_PASSWORD);
  await getButton(page, 'Join the clinic').click();
  await expect(getText(page, 'This e-mail already has an account.')).toBeVisible();
  await getField(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Join the clinic').click();
  await getButton(page, /Hillview Clinic/).click();
  await openTab(page, 'More');
  await expect(getText(page, 'Owner at Hillview Clinic')).toBeVisible();
});

test('a password is reset by typing the code, which signs out other devices', async ({
  server,
  clinic,
  openDevice,
}) => {
  const { email } = clinic.owner;
  const otherDevice = await openDevice('/more', { member: clinic.owner });
  const page = await openDevice('/sign-in');
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Forgot password').click();
  await auditScreen(page, 'reset-request');
  await getButton(page, 'Send code').click();
  await expect(getField(page, 'Code')).toBeVisible();
  await page.reload();
  await getField(page, 'Code').fill((await server.waitForMail(email)).code.toLowerCase());
  await getField(page, 'New password').fill('too short');
  await getButton(page, 'Save and sign in').click();
  await expect(getText(page, 'Password needs at least 10 characters')).toBeVisible();
  await auditScreen(page, 'reset-password');
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  await expect(getText(otherDevice, 'Your session has ended.')).toBeVisible();
});

for (const [state, getMember] of Object.entries({
  'nobody is signed in': () => undefined,
  'its user is signed in': (clinic) => clinic.owner,
  'another user is signed in': (clinic) => clinic.addMember('receptionist'),
  'the stored session has expired': () => ({ sessionToken: 'expired' }),
})) {
  test(`a reset link works while ${state}`, async ({ server, clinic, openDevice }) => {
    const { email, api, userId } = clinic.owner;
    await api.post('/auth/password-reset', { email });
    const page = await openDevice((await server.waitForMail(email)).link, {
      member: await getMember(clinic),
    });
    // The delay lets the socket report the revoked session before the response arrives.
    await page.route('**/password-reset/confirm', async (route) => {
      const response = await route.fetch();
      await page.waitForTimeout(1000);
      await route.fulfill({ response });
    });
    await getField(page, 'New password').fill(NEW_PASSWORD);
    await getButton(page, 'Save and sign in').click();
    await openTab(page, 'More');
    await expect(getButton(page, /Olivia Owner/)).toBeVisible();
    expect(await signIn(server, email, NEW_PASSWORD)).toMatchObject({ userId });
  });
}

test('Profile changes the name and the password, and a 422 lands on its field', async ({
  server,
  clinic,
  openDevice,
}) => {
  const longName =
    'Olivia Wijesinghe Mudiyanselage Anuradha Bandaranayake de Alwis Gunawardena Rao';
  const page = await openDevice('/profile', { member: clinic.owner });
  await getButton(page, 'Change name').click();
  await getField(page, 'Name').fill(longName);
  await auditScreen(page, 'profile-name');
  await getButton(page, 'Save').click();
  await expect(getText(page, longName)).toBeVisible();
  await auditScreen(page, 'profile');

  await getButton(page, 'Change password').click();
  await getField(page, 'Current password').fill('not the password');
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save').click();
  await expect(getSheet(page)).toContainText(/This is not your current passwordNew password/);
  await expect(getField(page, 'Current password')).toBeFocused();
  await auditScreen(page, 'profile-password');
  await getField(page, 'Current password').fill(PASSWORD);
  await getButton(page, 'Save').click();
  await expect(getSheet(page)).toBeHidden();
  await page.reload();
  await expect(getText(page, longName)).toBeVisible();
  expect(await signIn(server, clinic.owner.email, NEW_PASSWORD)).toMatchObject({
    userId: clinic.owner.userId,
  });
});

test('an owner can step down only once there is another', async ({ clinic, openDevice }) => {
  const page = await openDevice('/staff', { member: clinic.owner });
  await getButton(page, /Olivia Owner/).click();
  await getChoice(page, 'Receptionist').click();
  await getButton(page, 'Save role').click();
  await expect(getText(page, 'A clinic needs at least one owner.')).toBeVisible();
  await clinic.addMember('owner');
  await getButton(page, 'Save role').click();
  await openTab(page, 'More');
  await expect(getText(page, 'Receptionist at Lakeside Clinic')).toBeVisible();
  await page.goto('/staff/invite');
  await expect(getText(page, 'Only an owner can open this')).toBeVisible();
});
