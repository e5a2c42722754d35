import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen, userEvent } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { printAsync } from 'expo-print';
import { Platform, Share } from 'react-native';
import Toast from 'react-native-toast-message';
import {
  CLINIC,
  createAccount,
  createAppointment,
  createSchedule,
  DOCTOR,
} from '@/__tests__/support/records';
import { getClinicKey, queryClient } from '@/shared/api/queryClient';
import { MembershipContext } from '@/shared/session/membership';
import { TellPatientsList } from '../components/TellPatientsList';
import { TicketActions } from '../components/TicketActions';

jest.useFakeTimers();
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const schedule = createSchedule({ date: '2027-01-08', expectedResumeAt: '2027-01-08T05:15:00Z' });
const appointment = createAppointment(7, {
  patient: { name: 'Amara Perera', phone: '(+94) 77-123 4567' },
});
const TICKET_URL = `https://queue.clinic.example/ticket/${appointment.ticketCode}`;

function renderInClinic(element, clinicFields = {}) {
  jest.clearAllMocks();
  queryClient.setQueryData(['public-settings'], { publicUrl: 'https://queue.clinic.example' });
  queryClient.setQueryData(getClinicKey(CLINIC.id, 'settings'), { ...CLINIC, ...clinicFields });
  queryClient.setQueryData(getClinicKey(CLINIC.id, 'doctors'), [{ ...DOCTOR, room: '3' }]);
  render(
    <QueryClientProvider client={queryClient}>
      <MembershipContext value={createAccount().memberships[0]}>{element}</MembershipContext>
    </QueryClientProvider>,
  );
}

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));

test('the slip is in the clinic’s language, with names as text and no patient', async () => {
  renderInClinic(<TicketActions appointment={appointment} schedule={schedule} />, {
    name: '<b>A & B</b>',
    language: 'ar',
  });
  await pressButton('Print slip for token 7');
  const [{ html }] = printAsync.mock.lastCall;
  for (const expected of ['lang="ar" dir="rtl"', '&lt;b&gt;A &amp; B&lt;/b&gt;', '>7<', 'الغرفة 3'])
    expect(html).toContain(expected);
  expect(html).not.toMatch(/<b>|Amara/);
});

test.each([
  ['ERR_PRINT_INCOMPLETE', 0],
  ['ERR_PRINTING_JOB_FAILED', 1],
])('the print error %s shows %i messages', async (code, expectedCount) => {
  jest.spyOn(Toast, 'show');
  renderInClinic(<TicketActions appointment={appointment} schedule={schedule} />);
  printAsync.mockRejectedValueOnce({ code });
  await pressButton('Print slip for token 7');
  expect(Toast.show).toHaveBeenCalledTimes(expectedCount);
});

test('Share opens the share sheet with the link', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  renderInClinic(<TicketActions appointment={appointment} schedule={schedule} />);
  await pressButton('Share link for token 7');
  expect(Share.share).toHaveBeenCalledWith({ message: expect.stringContaining(TICKET_URL) });
});

test.each([
  ['delayed', `Heure prévue : 10:45. Vous avez le numéro 7. Suivez votre tour : ${TICKET_URL}`],
  ['moved', 'déplacé au vendredi 8 janvier, 09:00–13:00, avec Dr Anika Rao'],
  ['cancelled', 'le vendredi 8 janvier, 09:00–13:00, est annulé'],
])(
  'Tell patients opens the dialler, and the SMS app with the %s text',
  async (change, expected) => {
    const groups = [{ schedule, appointments: [appointment] }];
    renderInClinic(<TellPatientsList change={change} groups={groups} />, {
      name: 'A & B',
      language: 'fr',
    });
    await pressButton('Call Amara Perera');
    expect(openURL).toHaveBeenLastCalledWith('tel:+94771234567');

    await pressButton('Message Amara Perera');
    const [recipient, body] = openURL.mock.lastCall[0].split('body=');
    expect(recipient).toBe(Platform.OS === 'ios' ? 'sms:+94771234567&' : 'sms:+94771234567?');
    expect(body).toMatch(/^A%20%26%20B/);
    expect(decodeURIComponent(body)).toContain(expected);
  },
);
