import {
  appointmentStatusSchema,
  appointmentUpdateSchema,
  bookingSchema,
  parseInput,
  prioritySchema,
} from '@turnwell/domain/inputs';
import { matchedData } from 'express-validator';
import { defineClinicRoute } from '../../shared/http/route';
import { readAppointmentDetail, searchAppointments } from './appointment.reader';
import {
  changeAppointmentStatus,
  changePriority,
  deleteAppointment,
  updateAppointment,
} from './appointment.service';
import {
  appointmentSearchValidation,
  bookingValidation,
  IDEMPOTENCY_HEADER,
} from './appointment.validation';
import { bookBatch } from './booking.service';

export const appointmentRoutes = [
  defineClinicRoute({
    method: 'post',
    path: '/appointments/:id/status',
    controller: (scope, { params, body }) =>
      changeAppointmentStatus(scope, params.id, parseInput(appointmentStatusSchema, body).status),
  }),
  defineClinicRoute({
    method: 'post',
    path: '/schedules/:id/appointments',
    status: 201,
    validation: bookingValidation,
    controller: (scope, request) => {
      const { rows } = parseInput(bookingSchema, request.body);
      return bookBatch(scope, request.params.id, rows, request.get(IDEMPOTENCY_HEADER));
    },
  }),
  defineClinicRoute({
    method: 'get',
    path: '/appointments',
    validation: appointmentSearchValidation,
    controller: (scope, request) => searchAppointments(scope, matchedData(request)),
  }),
  defineClinicRoute({
    method: 'get',
    path: '/appointments/:id',
    controller: ({ db, member }, { params }) => readAppointmentDetail(db, member, params.id),
  }),
  defineClinicRoute({
    method: 'patch',
    path: '/appointments/:id',
    controller: (scope, { params, body }) =>
      updateAppointment(scope, params.id, parseInput(appointmentUpdateSchema, body)),
  }),
  defineClinicRoute({
    method: 'delete',
    path: '/appointments/:id',
    controller: (scope, { params }) => deleteAppointment(scope, params.id),
  }),
  defineClinicRoute({
    method: 'post',
    path: '/appointments/:id/priority',
    controller: (scope, { params, body }) =>
      changePriority(scope, params.id, parseInput(prioritySchema, body)),
  }),
];
