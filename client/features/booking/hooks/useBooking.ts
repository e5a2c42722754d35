import { useMutation } from '@tanstack/react-query';
import type { Appointment, Rejection, Schedule } from '@turnwell/domain';
import type { BookingRow } from '@turnwell/domain/inputs';
import { useRef, useState } from 'react';
import { ApiError } from '@/shared/api/errors';
import { generateRandomKey } from '@/shared/randomKey';
import { sendBooking, type BookingRequest } from '../services/booking.service';

export interface RejectedRow extends Rejection {
  row: BookingRow;
}

/** The result of a booking together with those of its "Add seats" requests. */
export interface BookingOutcome {
  created: Appointment[];
  rejected: RejectedRow[];
}

export interface Booking {
  outcome: BookingOutcome | null;
  /** The number of rows that were rejected as `schedule_full`. */
  missingSeatCount: number;
  error: Error | null;
  isPending: boolean;
  /** The server may have saved the request, so only `retryRequest` is safe. */
  isUnconfirmed: boolean;
  /** The rows must not be edited. */
  isLocked: boolean;
  /** Resolves to the request's failure, or to null. */
  bookRows: (schedule: Schedule, rows: BookingRow[]) => Promise<Error | null>;
  /** Raises the capacity, then books the rows that were rejected as `schedule_full`. */
  addSeats: (schedule: Schedule, capacity: number) => void;
  retryRequest: () => void;
  clearOutcome: () => void;
}

const UNLOCKING_STATUSES = [409, 422];

/** A 4xx proves that this attempt saved nothing, but only 409 and 422 also cover earlier attempts. */
function isPossiblySaved(error: Error, wasUnconfirmed: boolean): boolean {
  const status = error instanceof ApiError ? error.status : null;
  if (status === null || status >= 500) return true;
  return wasUnconfirmed && !UNLOCKING_STATUSES.includes(status);
}

function isSeatMissing({ code }: Rejection): boolean {
  return code === 'schedule_full';
}

/** Books rows under an Idempotency-Key that is kept until the request's result is known. */
export function useBooking(): Booking {
  const [outcome, setOutcome] = useState<BookingOutcome | null>(null);
  const [isUnconfirmed, setIsUnconfirmed] = useState(false);
  const unsettledRequest = useRef<BookingRequest | null>(null);
  const settleRequest = (): void => {
    unsettledRequest.current = null;
    setIsUnconfirmed(false);
  };

  const { mutate, mutateAsync, reset, error, isPending } = useMutation({
    mutationFn: sendBooking,
    onSuccess: ({ created, rejected }, { rows }) => {
      settleRequest();
      const rejectedRows = rejected.flatMap(({ rowIndex, ...rejection }) => {
        const row = rows[rowIndex];
        return row ? { ...rejection, row } : [];
      });
      setOutcome((previous) => ({
        created: [...(previous?.created ?? []), ...created],
        rejected: [
          ...(previous?.rejected.filter((rejection) => !isSeatMissing(rejection)) ?? []),
          ...rejectedRows,
        ],
      }));
    },
    onError: (failure) =>
      isPossiblySaved(failure, isUnconfirmed) ? setIsUnconfirmed(true) : settleRequest(),
  });

  const startRequest = async (
    request: Omit<BookingRequest, 'idempotencyKey'>,
  ): Promise<Error | null> => {
    if (unsettledRequest.current) return null;
    unsettledRequest.current = { ...request, idempotencyKey: generateRandomKey() };
    return mutateAsync(unsettledRequest.current).then(
      () => null,
      (failure: Error) => failure,
    );
  };

  const overflowRows = outcome?.rejected.filter(isSeatMissing).map(({ row }) => row) ?? [];
  return {
    outcome,
    missingSeatCount: overflowRows.length,
    error,
    isPending,
    isUnconfirmed,
    isLocked: isPending || isUnconfirmed,
    bookRows: (schedule, rows) => startRequest({ schedule, rows }),
    addSeats: (schedule, capacity) => void startRequest({ schedule, capacity, rows: overflowRows }),
    retryRequest: () => {
      if (unsettledRequest.current) mutate(unsettledRequest.current);
    },
    clearOutcome: () => {
      reset();
      setOutcome(null);
    },
  };
}
