import { randomInt } from 'node:crypto';
import type { BookingRow } from '@turnwell/domain/inputs';

const FEMALE_NAMES = 'Amara Nadia Priya Fatima Elena Chloé Ishani Grace Leila Mei Sofía Tara'.split(
  ' ',
);
const MALE_NAMES = 'Kasun Omar Ravi Daniel José Imran Noah Tariq Wei Arjun Lucas Nimal'.split(' ');
const FAMILY_NAMES =
  'Perera Hassan Fernando Khan Álvarez Mensah Iyer Chen Dias Haddad Joseph Moreau Bandara Singh Costa Rahman Pillai Novak Tanaka Jayasuriya'.split(
    ' ',
  );

/** Every given name with every family name. The phone range is reserved for fiction. */
export function listDemoPatients(): BookingRow[] {
  return [...FEMALE_NAMES, ...MALE_NAMES].flatMap((givenName) =>
    FAMILY_NAMES.map((familyName) => ({
      name: `${givenName} ${familyName}`,
      phone: `07700 900${randomInt(100, 1000)}`,
      age: randomInt(1, 85),
      sex: FEMALE_NAMES.includes(givenName) ? 'female' : 'male',
    })),
  );
}
