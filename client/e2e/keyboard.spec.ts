import { expect, getButton, getField, getGroup, getSheet, test } from './support';

const MAX_TAB_COUNT = 20;

/** Presses Tab until `control` has the focus, and fails if that takes more than MAX_TAB_COUNT. */
async function tabToControl(control) {
  await expect(control).toBeVisible();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await control.evaluate((element) => element === document.activeElement)) break;
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}

async function activateControl(control) {
  await tabToControl(control);
  await control.page().keyboard.press('Enter');
}

test('the desk finds, checks in, takes a walk-in and calls by keyboard alone, among 90 bookings', async ({
  clinic,
  openDevice,
}) => {
  const schedule = await clinic.addSchedule({ capacity: 100 });
  await clinic.addAppointments(schedule, 50);
  await clinic.addAppointments(schedule, 39);
  await clinic.addAppointments(schedule, [{ name: 'Chloé Moreau' }]);
  const page = await openDevice('/', {
    member: await clinic.addMember('receptionist'),
    viewport: { width: 1280, height: 720 },
  });

  await tabToControl(getField(page, 'Search token, name or phone'));
  await page.keyboard.type('chloe');
  await activateControl(getButton(page, 'Arrived: Chloé Moreau'));
  await expect(getGroup(page, 'Token 90')).toHaveText([/Arrived\d+ min/, /Arrived\d+ min/]);

  await activateControl(getButton(page, 'Jump past the list'));
  await activateControl(getButton(page, 'Walk-in'));
  await expect(getField(page, 'Name')).toBeFocused();
  await page.keyboard.type('Omar Hassan');
  await page.keyboard.press('Enter');
  await expect(getGroup(getSheet(page), 'Token')).toContainText('91');
  await activateControl(getButton(page, 'Done'));
  await expect(getButton(page, 'Walk-in')).toBeFocused();

  await activateControl(page.getByRole('tab', { name: 'Queue' }));
  const callButton = getButton(page, 'Call next');
  await tabToControl(callButton);
  await page.keyboard.down('Enter');
  await expect(getGroup(page, 'Now serving')).toContainText('Chloé Moreau');
  await expect(callButton).toBeEnabled();
  await expect(callButton).toBeFocused();
  // A second `down` is the auto-repeat of a held key, which must call nobody.
  await page.keyboard.down('Enter');
  await page.keyboard.up('Enter');
  expect(await callButton.isEnabled()).toBe(true);
  await expect(getGroup(page, 'Now serving')).toContainText('Chloé Moreau');
  await page.keyboard.press('Enter');
  await expect(
    page.locator('[aria-live]', { hasText: 'Token 91 is with the doctor' }),
  ).toBeAttached();
});
