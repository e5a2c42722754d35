import { activityRoutes } from '../modules/activity/activity.routes';
import { appointmentRoutes } from '../modules/appointments/appointment.routes';
import { authRoutes } from '../modules/auth/auth.routes';
import { boardRoutes } from '../modules/board/board.routes';
import { clinicRoutes } from '../modules/clinics/clinic.routes';
import { directoryRoutes } from '../modules/directory/directory.routes';
import { doctorRoutes } from '../modules/doctors/doctor.routes';
import { estimateRoutes } from '../modules/estimates/estimate.routes';
import { notificationRoutes } from '../modules/notifications/notification.routes';
import { patientRoutes } from '../modules/patients/patient.routes';
import { queueRoutes } from '../modules/queue/queue.routes';
import { reportRoutes } from '../modules/reports/report.routes';
import { scheduleRoutes } from '../modules/schedules/schedule.routes';
import { staffRoutes } from '../modules/staff/staff.routes';
import { ticketRoutes } from '../modules/tickets/ticket.routes';
import type { Route } from '../shared/http/route';
import { systemRoutes } from './system.routes';

/** Express tries routes in order, so the busiest modules come first. */
export const routes: Route[] = [
  ...queueRoutes,
  ...boardRoutes,
  ...ticketRoutes,
  ...estimateRoutes,
  ...appointmentRoutes,
  ...directoryRoutes,
  ...scheduleRoutes,
  ...patientRoutes,
  ...notificationRoutes,
  ...authRoutes,
  ...clinicRoutes,
  ...doctorRoutes,
  ...staffRoutes,
  ...reportRoutes,
  ...activityRoutes,
  ...systemRoutes,
];
