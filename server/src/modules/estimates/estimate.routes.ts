import { defineClinicRoute } from '../../shared/http/route';
import { getFinishEstimate } from './estimate.service';

export const estimateRoutes = [
  defineClinicRoute({
    method: 'get',
    path: '/schedules/:id/estimate',
    controller: (scope, { params }) => getFinishEstimate(scope, params.id),
  }),
];
