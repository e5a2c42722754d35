import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createAccount,
  createAppointment,
  createScheduleDetail,
} from '@/__tests__/support/records';
import { renderApp } from '@/__tests__/support/renderApp';
import { getClinicKey, queryClient } from '@/shared/api/queryClient';
import { endSession } from '../sessionStore';

function serializeCache() {
  const queries = queryClient.getQueryCache().getAll();
  return JSON.stringify(queries.map(({ queryKey, state }) => [queryKey, state.data]));
}

async function renderQueue() {
  const detail = createScheduleDetail([createAppointment(1, { status: 'arrived' })]);
  const app = renderApp('/queue', {
    responses: { 'GET /clinics/clinic-1/schedules/schedule-1': detail },
  });
  await screen.findByText('Patient 1');
  queryClient.setQueryData(getClinicKey('clinic-1', 'patients', 'Searched Name'), []);
  expect(serializeCache()).toMatch(/Patient 1.*Searched Name/);
  return app;
}

test('ending the session drops cached patients, search text and the account', async () => {
  await renderQueue();
  act(() => endSession());
  await screen.findByLabelText('E-mail');
  expect(serializeCache()).not.toMatch(/Patient 1|Searched Name|Olivia/);
});

test("losing one of two clinics drops that clinic's cache and says why", async () => {
  const app = await renderQueue();
  const account = createAccount();
  const otherMembership = {
    ...account.memberships[0],
    clinicId: 'clinic-2',
    clinicName: 'Hillview',
  };
  app.responses['GET /me'] = { ...account, memberships: [otherMembership] };
  act(() => void app.realtime.events.emit('data:stale'));
  expect(await screen.findByText(/Your access to Lakeside Clinic was removed/)).toBeOnTheScreen();
  await waitFor(() => expect(serializeCache()).not.toMatch(/Patient 1|Searched Name/));
});
