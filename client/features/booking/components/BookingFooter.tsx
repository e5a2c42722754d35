import { formatCount, MAX_CAPACITY } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { Button, Notice, Text } from '@/components/ui';
import { useScheduleDetail } from '@/features/schedules/hooks/useSchedules';
import { describeError } from '@/shared/api/errors';
import { isSeatMissing, type Booking } from '../hooks/useBooking';

interface BookingFooterProps {
  booking: Booking;
  /** The actions that apply while no request is unconfirmed. */
  children: ReactNode;
}

const ERROR_MESSAGES = {
  not_found: 'The schedule or a returning patient has been removed. Nothing was booked.',
};

/** Shows why a booking failed, and replaces every action with Retry while its result is unknown. */
export function BookingFooter({ booking, children }: BookingFooterProps): ReactNode {
  const failure = booking.error ? describeError(booking.error, ERROR_MESSAGES) : '';
  if (!booking.isUnconfirmed)
    return (
      <>
        {failure ? <Notice tone="danger" message={failure} /> : null}
        {children}
      </>
    );
  return (
    <>
      <Notice
        tone="danger"
        title="Not confirmed yet"
        message={`${failure} Retry is safe: nobody is booked twice.`.trim()}
      />
      <Button
        label="Retry"
        icon="refresh-cw"
        variant="main"
        isWrite
        isLoading={booking.isPending}
        onPress={booking.retryRequest}
      />
    </>
  );
}

/** Offers a seat for each row that was rejected as "Schedule full". */
export function AddSeatsButton({
  booking,
  scheduleId,
}: {
  booking: Booking;
  scheduleId: string;
}): ReactNode {
  const schedule = useScheduleDetail(scheduleId).data?.schedule;
  const missingSeatCount = booking.outcome?.rejected.filter(isSeatMissing).length;
  if (!schedule || !missingSeatCount) return null;
  if (schedule.bookedCount >= MAX_CAPACITY)
    return (
      <Notice
        tone="warning"
        message={`A schedule has at most ${MAX_CAPACITY} seats. Book the rest on another one.`}
      />
    );

  const capacity = Math.min(schedule.capacity + missingSeatCount, MAX_CAPACITY);
  return (
    <>
      <Text variant="small" isSecondary isCentered>
        {booking.isPending
          ? 'Adding seats…'
          : `Adds ${formatCount(capacity - schedule.capacity, 'seat')}, ${capacity} in all, and completes the booking.`}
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
