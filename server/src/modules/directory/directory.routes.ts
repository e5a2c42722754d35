import { matchedData } from 'express-validator';
import { pageValidation } from '../../shared/http/pagination';
import { definePublicRoute } from '../../shared/http/route';
import { searchValidation } from '../../shared/http/validation';
import { getPublicClinic, listPublicClinics, listPublicSchedules } from './directory.service';

export const directoryRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/public/clinics/:clinicId',
    controller: ({ db }, { params }) => getPublicClinic(db, params.clinicId),
  }),
  definePublicRoute({
    method: 'get',
    path: '/public/clinics',
    validation: [searchValidation, ...pageValidation],
    controller: ({ db }, request) => listPublicClinics(db, matchedData(request)),
  }),
  definePublicRoute({
    method: 'get',
    path: '/public/clinics/:clinicId/doctors/:doctorId/schedules',
    validation: pageValidation,
    controller: ({ db }, request) =>
      listPublicSchedules(
        db,
        request.params.clinicId,
        request.params.doctorId,
        matchedData(request),
      ),
  }),
];
