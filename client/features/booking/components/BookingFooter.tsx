import type { ReactNode } from 'react';
import { Button, Notice } from '@/components/ui';
import { describeError } from '@/shared/api/errors';
import type { Booking } from '../hooks/useBooking';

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
