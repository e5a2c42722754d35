import { expect, test } from 'vitest';
import { selectBoardSchedule } from '..';

const toInstant = (time) => time && `2027-03-01T${time}:00.000Z`;

function createCandidate(
  start,
  end,
  { status = 'scheduled', call = null, waitingCount = 0, delay = null } = {},
) {
  return {
    status,
    startsAt: toInstant(start),
    endsAt: toInstant(end),
    lastCalledAt: toInstant(call),
    delaySetAt: toInstant(delay),
    delayMinutes: delay && 120,
    entries: Array(waitingCount).fill({}),
  };
}

// The time is 13:00; the morning window is 08:00–12:00 and the afternoon one 14:00–18:00.
test.each([
  ['a call under 30 minutes old', { status: 'running', call: '12:31' }, {}, 0],
  ['an older call with nobody waiting', { status: 'running', call: '12:30' }, {}, 1],
  [
    'a call under 4 hours old with someone waiting',
    { status: 'running', call: '09:01', waitingCount: 1 },
    {},
    0,
  ],
  ['a call 4 hours old', { status: 'running', call: '09:00', waitingCount: 1 }, {}, 1],
  [
    'two recent calls',
    { status: 'running', call: '12:50' },
    { status: 'running', call: '12:55' },
    1,
  ],
  ['a completed schedule with a recent call', { status: 'completed', call: '12:55' }, {}, 1],
  ['a delay that ends after the window', { status: 'delayed', delay: '11:30' }, {}, 0],
  ['a cancelled schedule ahead', {}, { status: 'cancelled' }, 1],
  ['every schedule completed', { status: 'completed' }, { status: 'completed' }, 1],
])('selects the board schedule given %s', (_name, morning, afternoon, expectedIndex) => {
  const candidates = [
    createCandidate('08:00', '12:00', morning),
    createCandidate('14:00', '18:00', afternoon),
  ];
  expect(selectBoardSchedule(candidates, toInstant('13:00'))).toBe(candidates[expectedIndex]);
});

test('an open schedule replaces a cancelled one that it overlaps', () => {
  const candidates = [
    createCandidate('14:00', '18:00', { status: 'cancelled' }),
    createCandidate('15:00', '18:00'),
  ];
  expect(selectBoardSchedule(candidates, toInstant('13:00'))).toBe(candidates[1]);
  expect(selectBoardSchedule([], toInstant('13:00'))).toBeNull();
});
