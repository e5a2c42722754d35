import { dateRangeSchema, parseInput, type DateRange } from '@turnwell/domain/inputs';
import { matchedData } from 'express-validator';
import type { ApiRequest } from '../../shared/http/route';

export interface ReportQuery extends DateRange {
  doctorId?: string;
}

/** The route must run `doctorIdValidation` first. */
export function parseReportQuery(request: ApiRequest): ReportQuery {
  return { ...parseInput(dateRangeSchema, request.query), ...matchedData(request) };
}
