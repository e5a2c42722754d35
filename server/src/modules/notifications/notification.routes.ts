import { deviceSchema, parseInput } from '@turnwell/domain/inputs';
import { matchedData } from 'express-validator';
import { pageValidation } from '../../shared/http/pagination';
import { defineUserRoute } from '../../shared/http/route';
import {
  getNotification,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
  registerDevice,
} from './notification.service';

export const notificationRoutes = [
  defineUserRoute({
    method: 'get',
    path: '/notifications',
    validation: pageValidation,
    controller: (scope, request) => listNotifications(scope, matchedData(request)),
  }),
  defineUserRoute({
    method: 'post',
    path: '/notifications/read-all',
    controller: markAllNotificationsRead,
  }),
  defineUserRoute({
    method: 'get',
    path: '/notifications/:id',
    controller: (scope, { params }) => getNotification(scope, params.id),
  }),
  defineUserRoute({
    method: 'post',
    path: '/notifications/:id/read',
    controller: (scope, { params }) => markNotificationRead(scope, params.id),
  }),
  defineUserRoute({
    method: 'put',
    path: '/me/device',
    controller: (scope, { body }) => registerDevice(scope, parseInput(deviceSchema, body)),
  }),
];
