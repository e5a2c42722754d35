import { rawTimeZones } from '@vvo/tzdb';
import { resolveTimezoneAlias, searchTimezones, toTimezoneOption } from '../timezones';

const options = rawTimeZones.map(toTimezoneOption);

test.each([
  ['india', 'Asia/Kolkata'],
  ['Mumbai ', 'Asia/Kolkata'],
  ['calcutta', 'Asia/Kolkata'],
  ['America/New_York', 'America/New_York'],
  ['montréal', 'America/Toronto'],
  ['sao paulo', 'America/Sao_Paulo'],
])('a search for %j lists %s first', (search, expectedName) => {
  expect(searchTimezones(options, search)[0].name).toBe(expectedName);
});

test.each([
  ['Asia/Calcutta', 'Asia/Kolkata'],
  ['Europe/Kiev', 'Europe/Kyiv'],
  ['Africa/Accra', 'Africa/Accra'],
  ['UTC', 'UTC'],
])('the device timezone %s is prefilled as %s', (timezone, expectedName) => {
  expect(resolveTimezoneAlias(options, timezone)).toBe(expectedName);
});
