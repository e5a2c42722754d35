import { formatCount, type Absence } from '@turnwell/domain';

/** "3 schedules and 12 appointments". */
export function describeAbsence({ schedules }: Absence): string {
  const appointmentCount = schedules.flatMap(({ appointments }) => appointments).length;
  return `${formatCount(schedules.length, 'schedule')} and ${formatCount(appointmentCount, 'appointment')}`;
}
