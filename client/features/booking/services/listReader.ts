// Imported on demand, which keeps the parser out of the bundle that a patient's ticket loads.
export {
  parsePatientFile,
  parsePatientList,
  PatientListError,
} from '@turnwell/domain/patient-list';
export { pickListFile } from './listFile';
