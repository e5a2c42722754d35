import { act, screen } from 'expo-router/testing-library';
import { renderApp } from '@/__tests__/support/renderApp';
import { createBoard, getServerTime } from '@/features/board/__tests__/records';
import { describeEstimate, getTicketInstruction } from '../ticketInstruction';

const TICKET_ROUTE = 'GET /public/tickets/code-1';
const ESTIMATE = { earliestAt: getServerTime(600), latestAt: getServerTime(1530) };

function createTicket(status, fields = {}) {
  return {
    token: 12,
    status,
    aheadCount: null,
    waitingCount: 0,
    estimate: null,
    board: createBoard(),
    ...fields,
  };
}

test.each([
  ['booked', 'running', 'Check in at the desk when you arrive'],
  ['booked', 'completed', "The doctor's session has ended"],
  ['arrived', 'completed', "The doctor's session has ended"],
  ['in_consultation', 'delayed', 'Please go in'],
  ['finished', 'cancelled', 'Your visit is finished'],
  ['no_show', 'running', 'You missed your turn'],
  ['cancelled', 'running', 'This appointment is cancelled'],
  ['cancelled', 'cancelled', "The doctor's session is cancelled"],
])('a %s ticket on a %s schedule says: %s', (status, scheduleStatus, expected) => {
  const ticket = createTicket(status, { board: createBoard({ status: scheduleStatus }) });
  expect(getTicketInstruction(ticket, Date.parse(getServerTime(0))).title).toBe(expected);
});

test.each([
  [0, 'Likely between 10:10 and 10:25'],
  [900, 'Likely between 10:15 and 10:25'],
  [1510, 'Likely around 10:25'],
  [1531, null],
])('an estimate read %i s ago shows no past time', (seconds, expected) => {
  const ticket = createTicket('arrived', { estimate: ESTIMATE });
  expect(describeEstimate(ticket, Date.parse(getServerTime(seconds)))).toBe(expected);
});

test('the page follows its schedule, and says "Please go in" for ten minutes of server time', async () => {
  const { realtime, responses } = renderApp('/ticket/code-1', {
    role: null,
    responses: { [TICKET_ROUTE]: createTicket('arrived', { aheadCount: 2, estimate: ESTIMATE }) },
  });
  expect(await screen.findByText('2 patients ahead of you')).toBeOnTheScreen();
  expect(screen.getByText('Likely between 10:10 and 10:25')).toBeOnTheScreen();

  const board = createBoard({ version: 6, calledAt: getServerTime(-585) });
  responses[TICKET_ROUTE] = createTicket('in_consultation', { board });
  await act(async () =>
    realtime.events.emit('ticket:update', { scheduleId: 'schedule-1', version: 6 }),
  );
  expect(await screen.findByText('Please go in')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(25_000));
  expect(screen.getByText('Your token has been called')).toBeOnTheScreen();
});
