const SIGNED_IN = { visitor: 'unauthenticated', signedOutOwner: 'unauthenticated' };
const USERS = { ...SIGNED_IN, removedMember: 'not_a_member' };
const MEMBERS = { ...USERS, invitedMember: 'not_a_member', otherOwner: 'not_a_member' };
const NON_OWNER_NAMES = ['receptionist', 'doctor', 'otherDoctor'];
const NON_MEMBER_NAMES = Object.keys(MEMBERS);

function createRefusals(code, callerNames) {
  return Object.fromEntries(callerNames.map((name) => [name, code]));
}

/** For each audience, the error code of every caller outside it. */
const REFUSALS = {
  anyone: {},
  directory: {},
  board: {},
  signedIn: SIGNED_IN,
  users: USERS,
  clinicCreators: { ...USERS, ...createRefusals('forbidden', NON_OWNER_NAMES) },
  recipient: {
    ...createRefusals('not_found', [...NON_OWNER_NAMES, ...NON_MEMBER_NAMES]),
    ...USERS,
  },
  members: MEMBERS,
  scheduleStaff: { ...MEMBERS, otherDoctor: 'forbidden' },
  patientStaff: { ...MEMBERS, otherDoctor: 'not_found' },
  actor: {
    ...MEMBERS,
    ...createRefusals('undo_unavailable', ['receptionist', 'doctor']),
    otherDoctor: 'forbidden',
  },
  reportReaders: { ...MEMBERS, ...createRefusals('forbidden', ['receptionist', 'otherDoctor']) },
  owner: { ...MEMBERS, ...createRefusals('forbidden', NON_OWNER_NAMES) },
};

export const PRIVATE_CLINIC_REFUSALS = {
  directory: createRefusals('not_found', ['owner', ...NON_OWNER_NAMES, ...NON_MEMBER_NAMES]),
  board: createRefusals('not_found', NON_MEMBER_NAMES),
};

/** By caller name: `allowed`, or the error code. */
export function getExpectedOutcomes(callers, audience, isPublic = true) {
  const refusals = (!isPublic && PRIVATE_CLINIC_REFUSALS[audience]) || REFUSALS[audience];
  return Object.fromEntries(
    Object.keys(callers).map((name) => [name, refusals[name] ?? 'allowed']),
  );
}

/** Calls `sendRequest` for each caller in turn, and returns the shape of `getExpectedOutcomes`. */
export async function collectOutcomes(callers, sendRequest) {
  const outcomes = {};
  for (const [name, caller] of Object.entries(callers))
    outcomes[name] = (await sendRequest(caller, name)).code ?? 'allowed';
  return outcomes;
}
