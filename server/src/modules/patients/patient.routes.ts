import { matchedData } from 'express-validator';
import { pageValidation } from '../../shared/http/pagination';
import { defineClinicRoute } from '../../shared/http/route';
import { searchValidation } from '../../shared/http/validation';
import { erasePatient } from './erasure.service';
import { getPatient, searchPatients } from './patient.service';

export const patientRoutes = [
  defineClinicRoute({
    method: 'get',
    path: '/patients',
    validation: [searchValidation, ...pageValidation],
    controller: (scope, request) => searchPatients(scope, matchedData(request)),
  }),
  defineClinicRoute({
    method: 'get',
    path: '/patients/:id',
    controller: (scope, { params }) => getPatient(scope, params.id),
  }),
  defineClinicRoute({
    method: 'delete',
    path: '/patients/:id',
    permission: 'manageClinic',
    controller: (scope, { params }) => erasePatient(scope, params.id),
  }),
];
