import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@/__tests__/support/renderApp';

test('a reset whose automatic sign-in fails leads to Sign in, because its code is used up', async () => {
  const confirmReset = jest.fn(() => null);
  renderApp('/reset-password?email=user%2Bdesk%40clinic.example&code=ABCDE12345', {
    role: null,
    responses: {
      'POST /auth/password-reset/confirm': confirmReset,
      'POST /auth/sign-in': { errorCode: 'rate_limited' },
    },
  });
  fireEvent.changeText(await screen.findByLabelText('New password'), 'a long password');
  fireEvent.press(screen.getByRole('button', { name: 'Save and sign in' }));
  expect(await screen.findByRole('button', { name: 'Forgot password' })).toBeOnTheScreen();
  expect(confirmReset.mock.lastCall?.[0]).toEqual({
    email: 'user+desk@clinic.example',
    code: 'ABCDE12345',
    password: 'a long password',
  });
});
