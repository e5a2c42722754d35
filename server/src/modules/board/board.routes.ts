import { createTextSchema } from '@turnwell/domain/inputs';
import { matchedData } from 'express-validator';
import { definePublicRoute } from '../../shared/http/route';
import { checkQueryField } from '../../shared/http/validation';
import { getBoard, getLobby } from './board.service';

const validation = [checkQueryField('displayKey', createTextSchema('Display key', 0, 200))];

export const boardRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/public/clinics/:clinicId/doctors/:doctorId/board',
    validation,
    controller: (scope, request) =>
      getBoard(
        scope,
        request.params.clinicId,
        request.params.doctorId,
        matchedData(request).displayKey,
      ),
  }),
  definePublicRoute({
    method: 'get',
    path: '/public/clinics/:clinicId/lobby',
    validation,
    controller: (scope, request) =>
      getLobby(scope, request.params.clinicId, matchedData(request).displayKey),
  }),
];
