import {
  absenceSchema,
  dateRangeSchema,
  parseInput,
  scheduleSchema,
  scheduleUpdateSchema,
  seriesSchema,
  seriesUpdateSchema,
} from '@turnwell/domain/inputs';
import { matchedData } from 'express-validator';
import { defineClinicRoute } from '../../shared/http/route';
import { listCancellations, previewAbsence, recordAbsence } from './absence.service';
import { listSchedules } from './schedule.reader';
import { createSchedule, deleteSchedule, updateSchedule } from './schedule.service';
import { scheduleListValidation } from './schedule.validation';
import { createSeries, deleteFollowing, updateFollowing } from './series.service';

export const scheduleRoutes = [
  defineClinicRoute({
    method: 'get',
    path: '/schedules',
    validation: scheduleListValidation,
    controller: (scope, request) => listSchedules(scope, matchedData(request)),
  }),
  defineClinicRoute({
    method: 'post',
    path: '/schedules',
    permission: 'manageClinic',
    status: 201,
    controller: (scope, { body }) => createSchedule(scope, parseInput(scheduleSchema, body)),
  }),
  defineClinicRoute({
    method: 'patch',
    path: '/schedules/:id',
    permission: 'manageClinic',
    controller: (scope, { params, body }) =>
      updateSchedule(scope, params.id, parseInput(scheduleUpdateSchema, body)),
  }),
  defineClinicRoute({
    method: 'delete',
    path: '/schedules/:id',
    permission: 'manageClinic',
    controller: (scope, { params }) => deleteSchedule(scope, params.id),
  }),
  defineClinicRoute({
    method: 'post',
    path: '/schedule-series',
    permission: 'manageClinic',
    status: 201,
    controller: (scope, { body }) => createSeries(scope, parseInput(seriesSchema, body)),
  }),
  defineClinicRoute({
    method: 'patch',
    path: '/schedules/:id/following',
    permission: 'manageClinic',
    controller: (scope, { params, body }) =>
      updateFollowing(scope, params.id, parseInput(seriesUpdateSchema, body)),
  }),
  defineClinicRoute({
    method: 'delete',
    path: '/schedules/:id/following',
    permission: 'manageClinic',
    controller: (scope, { params }) => deleteFollowing(scope, params.id),
  }),
  defineClinicRoute({
    method: 'get',
    path: '/doctors/:id/absence',
    permission: 'manageClinic',
    controller: (scope, { params, query }) =>
      previewAbsence(scope, params.id, parseInput(dateRangeSchema, query)),
  }),
  defineClinicRoute({
    method: 'post',
    path: '/doctors/:id/absence',
    permission: 'manageClinic',
    controller: (scope, { params, body }) =>
      recordAbsence(scope, params.id, parseInput(absenceSchema, body)),
  }),
  defineClinicRoute({
    method: 'get',
    path: '/doctors/:id/cancellations',
    permission: 'manageClinic',
    controller: (scope, { params, query }) =>
      listCancellations(scope, params.id, parseInput(dateRangeSchema, query)),
  }),
];
