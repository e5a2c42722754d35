import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { createAppointment } from '@/__tests__/support/records';
import { renderApp } from '@/__tests__/support/renderApp';
import { startCrashReporter } from '../startCrashReporter';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const ENDPOINT = 'http://127.0.0.1/crash-reports';

test('Bugsnag does not start without a key', () => {
  process.env.EXPO_PUBLIC_BUGSNAG_API_KEY = '';
  expect(startCrashReporter()).toBeNull();
});

test('a crashed patient screen offers Reload, and its report holds no patient data', async () => {
  process.env.EXPO_PUBLIC_BUGSNAG_API_KEY = 'a'.repeat(32);
  process.env.EXPO_PUBLIC_BUGSNAG_ENDPOINT = ENDPOINT;
  globalThis.fetch = jest.fn(async () => ({ ok: true, text: async () => '' }));
  for (const level of ['debug', 'info', 'error']) jest.spyOn(console, level).mockImplementation();
  const appointment = createAppointment(1, { events: [] });
  appointment.patient.name = { 'Amara Perera': 1, '07700 900123': 2 };
  renderApp('/appointments/appointment-1', {
    crashReporter: startCrashReporter(),
    responses: { 'GET /clinics/clinic-1/appointments/appointment-1': appointment },
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Reload' }));
  expect(reloadAppAsync).toHaveBeenCalled();
  await waitFor(() => expect(fetch).toHaveBeenCalledTimes(1));
  const [url, { body }] = fetch.mock.calls[0];
  expect(url).toBe(ENDPOINT);
  const [event] = JSON.parse(body).events;
  expect(event.context).toBe('(staff)/appointments/[appointmentId]');
  expect(event.exceptions[0].stacktrace).not.toEqual([]);
  expect(body).not.toMatch(/Amara|Perera|900123|session-token/);
});
