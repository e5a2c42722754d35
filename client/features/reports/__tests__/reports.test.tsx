import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { renderApp } from '@/__tests__/support/renderApp';
import { endSession, useSessionStore } from '@/shared/session/sessionStore';
import { saveCsvFile } from '../services/saveCsvFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('an export opens the share sheet with the exact bytes, and is deleted on sign-out', async () => {
  useSessionStore.setState({ sessionToken: 'session-token' });
  const bytes = [0xef, 0xbb, 0xbf, 0x41];
  await saveCsvFile('export.csv', Uint8Array.from(bytes).buffer);
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/export\.csv$/),
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
  const file = new File(shareAsync.mock.lastCall[0]);
  expect([...(await file.bytes())]).toEqual(bytes);
  endSession();
  expect(file.exists).toBe(false);
});

test('Reports shows rounded figures, and a dash where nothing was measured', async () => {
  const totals = {
    seenCount: 12,
    medianWaitMinutes: 14.6,
    p90WaitMinutes: null,
    firstCallDelayMinutes: -5,
  };
  const summary = { totals, doctors: [], days: [], arrivalsByHour: [{ hour: 9, arrivalCount: 7 }] };
  renderApp('/reports', { responses: { 'GET /clinics/clinic-1/reports/summary': summary } });
  expect(await screen.findByLabelText('Median wait')).toHaveTextContent(/15 min/);
  expect(screen.getByLabelText('9 in 10 waited up to')).toHaveTextContent(/–/);
  expect(screen.getByLabelText('First call early by')).toHaveTextContent(/5 min/);
  expect(screen.getByLabelText('Arrivals by hour. Highest: 7, 09:00.')).toBeOnTheScreen();
});
