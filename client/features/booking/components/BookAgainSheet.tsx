import type { Patient, Schedule } from '@turnwell/domain';
import { useState, type ReactNode } from 'react';
import { Text } from '@/components/ui';
import { SchedulePicker } from '@/features/schedules/components/SchedulePicker';
import { useBooking } from '../hooks/useBooking';
import { BookingSheet } from './BookingSheet';

export function BookAgainSheet({
  patient,
  onClose,
}: {
  patient: Patient;
  onClose: () => void;
}): ReactNode {
  const booking = useBooking();
  const [schedule, setSchedule] = useState<Schedule>();
  const selectSchedule = (selected: Schedule): void => {
    if (!booking.isLocked) setSchedule(selected);
  };
  return (
    <BookingSheet
      title="Book again"
      booking={booking}
      schedule={schedule}
      onSave={() =>
        schedule && void booking.bookRows(schedule, [{ patientId: patient.id, name: patient.name }])
      }
      onClose={onClose}
    >
      {booking.isUnconfirmed ? (
        <Text variant="strong">{patient.name}</Text>
      ) : (
        <SchedulePicker selectedId={schedule?.id} onSelect={selectSchedule} />
      )}
    </BookingSheet>
  );
}
