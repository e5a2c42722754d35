import { beforeEach, expect, test } from 'vitest';
import { connectSocket, createClinic, expectFailure, signIn, startTestServer } from '#support';
import { listPushDeliveries } from '../notification.service';

const server = await startTestServer();
let clinic, members, path, appointments;

/** Returns and deletes each member's notifications as "kind: title". */
async function takeNotifications() {
  const entries = [];
  for (const [name, { api }] of Object.entries(members)) {
    const { items } = await api.get('/notifications');
    if (items.length > 0) entries.push([name, items.map(({ kind, title }) => `${kind}: ${title}`)]);
  }
  await server.query('delete from notifications');
  return Object.fromEntries(entries);
}

beforeEach(async () => {
  clinic = await createClinic(server);
  members = {
    owner: clinic.owner,
    receptionist: await clinic.addMember('receptionist'),
    doctor: await clinic.addMember('doctor', clinic.doctor.id),
    otherDoctor: await clinic.addMember('doctor', (await clinic.addDoctor()).id),
  };
  const schedule = await clinic.addSchedule();
  path = `/schedules/${schedule.id}`;
  appointments = await clinic.addAppointments(schedule, 2, { hasArrived: true });
});

test('each kind reaches its audience', async () => {
  expect(await takeNotifications()).toEqual({
    doctor: ['assignment: 2 appointments booked', 'assignment: Schedule added'],
  });

  await members.doctor.post(`${path}/call-next`, { expectedNowServingId: null });
  expect(await members.receptionist.api.get('/notifications')).toMatchObject({
    unreadCount: 0,
    items: [{ read: true }],
  });
  expect(await takeNotifications()).toEqual({ receptionist: ['queue_call: Token 1 called'] });

  await members.receptionist.post(`/appointments/${appointments[1].id}/priority`, {
    priority: 'urgent',
    priorityReason: 'chest pain',
  });
  expect(await takeNotifications()).toEqual({ doctor: ['queue_call: Token 2 is urgent'] });

  await members.owner.post(`${path}/status`, { status: 'delayed', delayMinutes: 30 });
  await members.owner.post(`${path}/status`, { status: 'running' });
  await members.owner.patch(path, { endTime: '14:00' });
  await members.owner.post(`${path}/status`, { status: 'cancelled', statusNote: 'Power cut' });
  const expected = ['cancelled', 'moved', 'resumed', 'delayed +30 min'].map(
    (outcome) => `schedule_change: Schedule ${outcome}`,
  );
  expect(await takeNotifications()).toEqual({
    owner: expected,
    receptionist: expected,
    doctor: expected,
  });
});

test('notifications are paged and marked read by their user only', async () => {
  const { api } = members.doctor;
  const {
    items: [newest],
    nextCursor,
    unreadCount,
  } = await api.get('/notifications?limit=1');
  expect(unreadCount).toBe(2);
  expect(await api.get(`/notifications?limit=1&cursor=${nextCursor}`)).toMatchObject({
    items: [{ title: 'Schedule added' }],
    nextCursor: null,
  });
  await expectFailure(
    members.owner.api.send('POST', `/notifications/${newest.id}/read`),
    404,
    'not_found',
  );
  expect(await api.post(`/notifications/${newest.id}/read`)).toEqual({ ...newest, read: true });
  expect((await api.get('/notifications')).unreadCount).toBe(1);
  await api.post('/notifications/read-all');
  expect((await api.get('/notifications')).unreadCount).toBe(0);
});

test("a removed member no longer sees that clinic's notifications", async () => {
  await server.query('update users set can_create_clinic = true where id = $1', [
    members.doctor.userId,
  ]);
  await members.owner.delete(`/staff/${members.doctor.staffId}`);
  expect(await members.doctor.api.get('/notifications')).toEqual({
    items: [],
    nextCursor: null,
    unreadCount: 0,
  });
});

test('push goes only to sessions with an enabled registration', async () => {
  const sessions = [members.receptionist, await signIn(server, members.receptionist.email)];
  const sockets = [];
  for (const [index, { api, sessionToken }] of sessions.entries()) {
    await api.put('/me/device', {
      pushToken: `token-${index}`,
      platform: 'android',
      enabled: index === 0,
    });
    sockets.push(await connectSocket(server, sessionToken));
    await sockets[index].joinRoom(`clinic:${clinic.id}`);
  }
  await members.owner.post(`${path}/pause`);
  await expect
    .poll(() => sockets[0].listPayloads('push:message'))
    .toMatchObject([{ title: 'Schedule delayed +15 min', clinicId: clinic.id }]);
  await sockets[1].joinRoom(`clinic:${clinic.id}`);
  expect(sockets[1].listPayloads('notification:created')).toHaveLength(1);
  expect(sockets[1].listPayloads('push:message')).toEqual([]);
});

test('a notification saved before a removal is not pushed after it', async () => {
  const { api, staffId } = members.doctor;
  await api.put('/me/device', { pushToken: 'doctor-token', platform: 'ios', enabled: true });
  const [{ id }] = (await api.get('/notifications')).items;
  expect(await listPushDeliveries(server.context.db, id)).toHaveLength(1);
  await members.owner.delete(`/staff/${staffId}`);
  expect(await listPushDeliveries(server.context.db, id)).toEqual([]);
});
