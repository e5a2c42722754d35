import { definePublicRoute } from '../shared/http/route';

export const systemRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    controller: async ({ db }) => {
      await db.$client.query('select');
      return { status: 'ok' };
    },
  }),
  definePublicRoute({
    method: 'get',
    path: '/public/settings',
    controller: async ({ config }) => ({ publicUrl: config.PUBLIC_URL }),
  }),
];
