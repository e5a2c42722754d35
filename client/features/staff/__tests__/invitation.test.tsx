import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPage, DOCTOR } from '@/__tests__/support/records';
import { renderApp } from '@/__tests__/support/renderApp';

test('only an active doctor without an account is offered, and a receptionist keeps none', async () => {
  const invite = jest.fn(() => ({}));
  renderApp('/staff/invite', {
    responses: {
      'GET /clinics/clinic-1/staff': createPage([{ id: 'staff-1', doctorId: DOCTOR.id }]),
      'GET /clinics/clinic-1/doctors': createPage([
        DOCTOR,
        { ...DOCTOR, id: 'doctor-2', displayName: 'Dr Inactive', active: false },
        { ...DOCTOR, id: 'doctor-3', displayName: 'Dr Unlinked' },
      ]),
      'POST /clinics/clinic-1/staff': invite,
    },
  });
  fireEvent.changeText(await screen.findByLabelText('E-mail'), ' Rita@Clinic.example ');
  fireEvent.press(screen.getByRole('radio', { name: 'Doctor' }));
  expect(screen.getAllByRole('radio', { name: /^Dr / })).toHaveLength(1);
  fireEvent.press(screen.getByRole('radio', { name: 'Dr Unlinked' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Receptionist' }));
  fireEvent.press(screen.getByRole('button', { name: 'Send invitation' }));
  await waitFor(() =>
    expect(invite.mock.lastCall?.[0]).toEqual({
      email: 'rita@clinic.example',
      role: 'receptionist',
      doctorId: null,
    }),
  );
});
