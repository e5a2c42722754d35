import { doctorSchema, doctorUpdateSchema, parseInput } from '@turnwell/domain/inputs';
import { matchedData } from 'express-validator';
import { pageValidation } from '../../shared/http/pagination';
import { defineClinicRoute } from '../../shared/http/route';
import { createDoctor, deleteDoctor, listDoctors, updateDoctor } from './doctor.service';

export const doctorRoutes = [
  defineClinicRoute({
    method: 'get',
    path: '/doctors',
    validation: pageValidation,
    controller: (scope, request) => listDoctors(scope, matchedData(request)),
  }),
  defineClinicRoute({
    method: 'post',
    path: '/doctors',
    permission: 'manageClinic',
    status: 201,
    controller: (scope, { body }) => createDoctor(scope, parseInput(doctorSchema, body)),
  }),
  defineClinicRoute({
    method: 'patch',
    path: '/doctors/:id',
    permission: 'manageClinic',
    controller: (scope, { params, body }) =>
      updateDoctor(scope, params.id, parseInput(doctorUpdateSchema, body)),
  }),
  defineClinicRoute({
    method: 'delete',
    path: '/doctors/:id',
    permission: 'manageClinic',
    controller: (scope, { params }) => deleteDoctor(scope, params.id),
  }),
];
