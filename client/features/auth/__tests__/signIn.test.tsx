import { fireEvent, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { createAccount } from '@/__tests__/support/records';
import { renderApp } from '@/__tests__/support/renderApp';

async function submitCredentials() {
  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'user@clinic.example');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a long password');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('an unknown account is sent to the administrator', async () => {
  renderApp('/sign-in', {
    role: null,
    responses: { 'POST /auth/sign-in': { errorCode: 'unknown_account' } },
  });
  await submitCredentials();
  expect(await screen.findByText('Ask your clinic administrator for access.')).toBeOnTheScreen();
});

test('the token is kept in the secure store, sent as a bearer header, and removed on sign-out', async () => {
  const app = renderApp('/sign-in', {
    role: null,
    responses: { 'POST /auth/sign-in': { ...createAccount(), sessionToken: 'secret-token' } },
  });
  await submitCredentials();
  await screen.findByText('2/20 booked');
  expect(SecureStore.getItem('turnwell.session')).toContain('secret-token');
  expect(app.requests.at(-1).headers.Authorization).toBe('Bearer secret-token');

  fireEvent.press(screen.getByRole('tab', { name: 'More' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue('');
  expect(SecureStore.getItem('turnwell.session')).not.toContain('secret-token');
});
