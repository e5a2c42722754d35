import { dateSchema } from '@turnwell/domain/inputs';
import { pageValidation } from '../../shared/http/pagination';
import { checkQueryField, dateValidation, doctorIdValidation } from '../../shared/http/validation';

export const scheduleListValidation = [
  dateValidation,
  checkQueryField('fromDate', dateSchema),
  checkQueryField('toDate', dateSchema),
  doctorIdValidation,
  ...pageValidation,
];
