export * from './parse';
export { PatientListError } from './records';
export type { ListedPatient } from './values';
