import { fireEvent, screen, within } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { pressButton } from '@/__tests__/support/pressButton';
import { createAppointment, createPage, createScheduleDetail } from '@/__tests__/support/records';
import { renderApp } from '@/__tests__/support/renderApp';
import { Field } from '@/components/ui/Field';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  ...jest.requireActual('expo-file-system'),
  File: jest.fn(),
}));
// Every form control renders one Field, so its calls count the renders.
jest.mock('@/components/ui/Field', () => {
  const actual = jest.requireActual('@/components/ui/Field');
  return { ...actual, Field: jest.fn(actual.Field) };
});

const SCHEDULE_PATH = '/clinics/clinic-1/schedules/schedule-1';
const BOOKING_ROUTE = `POST ${SCHEDULE_PATH}/appointments`;
const PATIENT = { ...createAppointment(7).patient, id: '0194f3a0-7c1e-7d52-9b1a-3f6c2e8d4a10' };
const responses = {
  [`GET ${SCHEDULE_PATH}`]: createScheduleDetail([]),
  'GET /clinics/clinic-1/patients': createPage([PATIENT]),
  [BOOKING_ROUTE]: { created: [createAppointment(7)], rejected: [] },
};

const listBookings = (app) => app.requests.filter(({ route }) => route === BOOKING_ROUTE);

function stubPickedFile(text, size = text.length) {
  const file = {
    size,
    bytes: jest.fn(async () => new TextEncoder().encode(text)),
    delete: jest.fn(),
  };
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/list.csv' }] });
  File.mockImplementation(() => file);
  return file;
}

test('a walk-in is locked after a server error, and Retry repeats the same request', async () => {
  const app = renderApp('/schedules/schedule-1', {
    responses: { ...responses, [BOOKING_ROUTE]: { errorCode: 'internal_error' } },
  });
  await pressButton('Walk-in');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Amara');
  await pressButton('Save');
  await screen.findByText('Not confirmed yet');
  expect(screen.getByLabelText('Name')).toHaveProp('readOnly', true);

  app.responses[BOOKING_ROUTE] = responses[BOOKING_ROUTE];
  await pressButton('Retry');
  expect(await screen.findByRole('button', { name: 'QR code for token 7' })).toBeOnTheScreen();
  const [request, retry] = listBookings(app);
  expect(request.body).toMatchObject({ rows: [{ name: 'Amara', hasArrived: true }] });
  expect(retry).toEqual(request);
});

test('a chosen suggestion sends patientId in place of the typed fields', async () => {
  const app = renderApp('/schedules/schedule-1/add', { responses });
  const phoneField = await screen.findByLabelText('Phone');
  fireEvent(phoneField, 'focus');
  fireEvent.changeText(phoneField, '4567');
  await pressButton(/Patient 7/);
  await pressButton('Save');
  expect(await screen.findByText('Token 7')).toBeOnTheScreen();
  expect(listBookings(app)[0].body).toEqual({ rows: [{ patientId: PATIENT.id, note: null }] });
});

test('a 422 is shown on its field, and the rows stay editable', async () => {
  const errors = [{ field: 'rows[0].name', message: 'Name is not accepted' }];
  renderApp('/schedules/schedule-1/add', {
    responses: { ...responses, [BOOKING_ROUTE]: { errorCode: 'validation_failed', errors } },
  });
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Amara');
  await pressButton('Save');
  expect(
    await within(screen.getByLabelText('Row 1')).findByText('Name is not accepted'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveProp('readOnly', false);
});

test('an imported file fills the form, and its cached copy is deleted', async () => {
  const file = stubPickedFile('Name\tPhone\nChloé Moreau\t0612345678');
  renderApp('/schedules/schedule-1/add', { responses });
  await pressButton('Import file');
  expect(await screen.findByDisplayValue('Chloé Moreau')).toBeOnTheScreen();
  expect(file.delete).toHaveBeenCalledTimes(1);
});

test('a file over 1 MB is deleted without being read', async () => {
  const file = stubPickedFile('', 2 ** 20 + 1);
  renderApp('/schedules/schedule-1/add', { responses });
  await pressButton('Import file');
  expect(await screen.findByText(/at most 1 MB/)).toBeOnTheScreen();
  expect(file.bytes).not.toHaveBeenCalled();
  expect(file.delete).toHaveBeenCalledTimes(1);
});

test('a keystroke in a 50-row form renders only its own field', async () => {
  stubPickedFile('Amara Perera\n'.repeat(50));
  renderApp('/schedules/schedule-1/add', { responses });
  await pressButton('Import file');
  const row = within(await screen.findByLabelText('Row 25'));
  for (const label of ['Name', 'Phone', 'Age', 'Note']) {
    Field.mockClear();
    fireEvent.changeText(row.getByLabelText(label), '5');
    expect(await row.findByLabelText(label)).toHaveDisplayValue('5');
    expect(Field.mock.calls.map(([props]) => props.label)).toEqual([label]);
  }
});
