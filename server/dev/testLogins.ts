export const TEST_PASSWORD = 'turnwell-demo';

export const TEST_LOGINS = {
  owner: { email: 'owner@lakeside.example', displayName: 'Meera Nair' },
  receptionist: { email: 'desk@lakeside.example', displayName: 'Sam Okafor' },
  doctor: { email: 'doctor@lakeside.example', displayName: 'Dr Anika Rao' },
};
