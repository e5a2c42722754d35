import { formatWindow, getZonedTime, type Appointment, type Schedule } from '@turnwell/domain';
import { formatLocalizedDate } from '@/shared/i18n/format';
import { getLocale } from '@/shared/i18n/locale';
import type { LinkSettings } from './hooks/useLinkSettings';

export type ScheduleChange = 'delayed' | 'moved' | 'cancelled';

export interface TicketDetails extends LinkSettings {
  schedule: Schedule;
  appointment: Pick<Appointment, 'token' | 'ticketCode'>;
}

export function getTicketUrl({ publicUrl, appointment }: TicketDetails): string {
  return `${publicUrl}/ticket/${appointment.ticketCode}`;
}

/** The text holds no patient field, because a stored phone number may be someone else's. */
export function buildTicketMessage(
  kind: ScheduleChange | 'ticket',
  details: TicketDetails,
): string {
  const { clinic, schedule, appointment } = details;
  const time =
    schedule.expectedResumeAt && getZonedTime(schedule.expectedResumeAt, clinic.timezone);
  const key = kind === 'delayed' && time ? 'delayedUntil' : kind;
  return getLocale(clinic.language).t(`message.${key}`, {
    clinic: clinic.name,
    doctor: schedule.doctorName,
    date: formatLocalizedDate(schedule.date, clinic.language),
    window: formatWindow(schedule),
    time,
    token: appointment.token,
    url: getTicketUrl(details),
  });
}
