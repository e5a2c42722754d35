import { MINUTE_MS } from './time';

export const MAX_BATCH_ROWS = 50;
export const MAX_CAPACITY = 200;
export const MAX_AGE = 130;
export const MIN_DELAY_MINUTES = 5;
export const MAX_DELAY_MINUTES = 240;
export const DEFAULT_PAUSE_MINUTES = 15;
/** Largest difference between the dates of a series, absence, report or export. */
export const MAX_RANGE_DAYS = 366;
export const MAX_SEARCH_LENGTH = 120;
export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;
export const UNDO_WINDOW_MS = 5 * MINUTE_MS;
export const ERASED_PATIENT_NAME = 'Erased patient';
