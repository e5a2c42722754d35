export {
  changeAppointmentStatus,
  changePriority,
  deleteAppointment,
  editAppointment,
} from './appointments';
export * from './board';
export * from './booking';
export { callNext, deferCall, repeatCall, skipNext } from './calls';
export {
  changeScheduleStatus,
  closeDay,
  editSchedule,
  raiseCapacity,
  incrementVersion,
} from './schedules';
export * from './series';
export * from './state';
export * from './undo';
