import { formatCount, MAX_CAPACITY } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { Button, Notice, Text } from '@/components/ui';
import { useScheduleDetail } from '@/features/schedules/hooks/useSchedules';
import type { Booking } from '../hooks/useBooking';

/** Offers a seat for each row that was rejected as "Schedule full". */
export function AddSeatsButton({
  booking,
  scheduleId,
}: {
  booking: Booking;
  scheduleId: string;
}): ReactNode {
  const schedule = useScheduleDetail(scheduleId).data?.schedule;
  const { missingSeatCount } = booking;
  if (!schedule || missingSeatCount === 0) return null;
  if (schedule.bookedCount >= MAX_CAPACITY)
    return (
      <Notice
        tone="warning"
        message={`A schedule has at most ${MAX_CAPACITY} seats. Book the rest on another one.`}
      />
    );

  const capacity = Math.min(schedule.capacity + missingSeatCount, MAX_CAPACITY);
  const patientCount = Math.min(missingSeatCount, capacity - schedule.bookedCount);
  return (
    <>
      <Text variant="small" isSecondary isCentered>
        {booking.isPending
          ? 'Adding seats…'
          : `Makes ${formatCount(capacity, 'seat')} in all and books ${formatCount(patientCount, 'patient')}.`}
      </Text>
      <Button
        label="Add seats"
        icon="plus"
        variant="main"
        isWrite
        isLoading={booking.isPending}
        onPress={() => void booking.addSeats(schedule, capacity)}
      />
    </>
  );
}
