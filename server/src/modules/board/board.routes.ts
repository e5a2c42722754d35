import { parseInput } from '@turnwell/domain/inputs';
import { definePublicRoute } from '../../shared/http/route';
import { getBoard, getLobby } from './board.service';
import { displayAccessSchema } from './board.validation';

export const boardRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/public/clinics/:clinicId/doctors/:doctorId/board',
    controller: (scope, { params, query }) =>
      getBoard(
        scope,
        params.clinicId,
        params.doctorId,
        parseInput(displayAccessSchema, query).displayKey,
      ),
  }),
  definePublicRoute({
    method: 'get',
    path: '/public/clinics/:clinicId/lobby',
    controller: (scope, { params, query }) =>
      getLobby(scope, params.clinicId, parseInput(displayAccessSchema, query).displayKey),
  }),
];
