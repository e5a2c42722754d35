import { header } from 'express-validator';
import { pageValidation } from '../../shared/http/pagination';
import { dateValidation, searchValidation } from '../../shared/http/validation';

export const IDEMPOTENCY_HEADER = 'Idempotency-Key';

export const bookingValidation = [
  header(IDEMPOTENCY_HEADER, 'Must have 1 to 200 characters')
    .optional()
    .isLength({ min: 1, max: 200 }),
];

export const appointmentSearchValidation = [dateValidation, searchValidation, ...pageValidation];
