import { matchedData } from 'express-validator';
import { pageValidation } from '../../shared/http/pagination';
import { defineClinicRoute } from '../../shared/http/route';
import { listActivity } from './activity.service';

export const activityRoutes = [
  defineClinicRoute({
    method: 'get',
    path: '/activity',
    permission: 'manageClinic',
    validation: pageValidation,
    controller: (scope, request) => listActivity(scope, matchedData(request)),
  }),
];
