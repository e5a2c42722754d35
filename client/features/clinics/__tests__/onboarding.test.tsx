import { fireEvent, screen } from '@testing-library/react-native';
import { CLINIC, createAccount, createPage } from '@/__tests__/support/records';
import { renderApp } from '@/__tests__/support/renderApp';

test('an account without a clinic creates one, then is asked for a first doctor', async () => {
  const app = renderApp('/', {
    responses: {
      'GET /me': { ...createAccount(), memberships: [] },
      'GET /clinics/clinic-1/doctors': createPage([]),
      'POST /clinics': () => {
        app.responses['GET /me'] = createAccount();
        return CLINIC;
      },
    },
  });
  fireEvent.changeText(await screen.findByLabelText('Clinic name'), CLINIC.name);
  fireEvent.changeText(screen.getByLabelText('Area'), CLINIC.area);
  fireEvent.press(screen.getByRole('button', { name: /^Timezone/ }));
  fireEvent.changeText(screen.getByLabelText('Country or city'), 'sri lanka');
  fireEvent.press(screen.getByRole('button', { name: /Sri Lanka/ }));
  fireEvent.press(screen.getByRole('radio', { name: /^Public/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Create clinic' }));

  expect(await screen.findByText('Add your first doctor')).toBeOnTheScreen();
  const { id, ...expectedBody } = CLINIC;
  expect(app.requests.find(({ route }) => route === 'POST /clinics').body).toEqual(expectedBody);
});

test.each([
  ['doctor', '/manage/clinic', 'Only an owner can open this'],
  ['receptionist', '/manage', 'Only an owner can open this'],
])('a %s is refused at %s', async (role, path, expectedTitle) => {
  renderApp(path, { role });
  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
