import { clinicSchema, clinicUpdateSchema, parseInput } from '@turnwell/domain/inputs';
import { defineClinicRoute, defineUserRoute } from '../../shared/http/route';
import {
  createClinic,
  getClinic,
  getDisplayKey,
  replaceDisplayKey,
  updateClinic,
} from './clinic.service';

export const clinicRoutes = [
  defineUserRoute({
    method: 'post',
    path: '/clinics',
    status: 201,
    controller: (scope, { body }) => createClinic(scope, parseInput(clinicSchema, body)),
  }),
  defineClinicRoute({ method: 'get', path: '', controller: getClinic }),
  defineClinicRoute({
    method: 'patch',
    path: '',
    permission: 'manageClinic',
    controller: (scope, { body }) => updateClinic(scope, parseInput(clinicUpdateSchema, body)),
  }),
  defineClinicRoute({
    method: 'get',
    path: '/display-key',
    permission: 'manageClinic',
    controller: getDisplayKey,
  }),
  defineClinicRoute({
    method: 'post',
    path: '/display-key',
    permission: 'manageClinic',
    controller: replaceDisplayKey,
  }),
];
