import { PASSWORD } from '../../../server/__tests__/support/fixtures';
import { getButton, getField } from './locators';

export const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

export async function submitSignIn(page, email, password = PASSWORD) {
  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

/** Makes an existing user a member of `clinic` by invitation, and returns the staff member's id. */
export async function joinClinic(server, clinic, { email, api }, role) {
  const { id } = await clinic.owner.post('/staff', { email, role });
  const { code } = await server.waitForMail(email);
  await api.post('/auth/invitations/accept', { email, code, password: PASSWORD });
  return id;
}
