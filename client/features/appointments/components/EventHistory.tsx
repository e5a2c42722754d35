import { formatDateTime, type AppointmentEvent, type EventAction } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { ListRow, RowGroup } from '@/components/ui';
import { useMembership } from '@/shared/session/membership';
import { APPOINTMENT_STATUS_BADGES } from '../appointmentLabels';

function describeEvent({ action, toStatus, priority }: AppointmentEvent): string {
  const status = APPOINTMENT_STATUS_BADGES[toStatus].label;
  const titles: Record<EventAction, string> = {
    book: status,
    status_change: status,
    call_next: status,
    skip: 'Skipped',
    priority_change: `Priority set to ${priority}`,
    schedule_cancel: 'Cancelled with the schedule',
    defer_call: 'Not here when called',
    undo: `Undone: back to ${status.toLowerCase()}`,
    transfer: 'Moved to another schedule',
    day_close: `${status} at day close`,
  };
  return titles[action];
}

export function EventHistory({ events }: { events: AppointmentEvent[] }): ReactNode {
  const { timezone } = useMembership();
  return (
    <RowGroup>
      {events.map((event) => (
        <ListRow
          key={event.id}
          title={describeEvent(event)}
          subtitle={[event.reason, `${formatDateTime(event.at, timezone)} · ${event.byDisplayName}`]
            .filter(Boolean)
            .join('\n')}
        />
      ))}
    </RowGroup>
  );
}
