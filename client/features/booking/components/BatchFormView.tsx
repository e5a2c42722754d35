import { formatCount, isScheduleOpen, type Schedule } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { Screen } from '@/components/layout';
import { Badge, Button, Notice, Section } from '@/components/ui';
import { formatOccupancy } from '@/features/schedules/scheduleLabels';
import type { BookingFormValues } from '../bookingRows';
import type { BatchForm } from '../hooks/useBatchForm';
import { formatScheduleTitle } from '../bookingLabels';
import { BatchRows } from './BatchRows';
import { BookingFooter } from './BookingFooter';
import { ListImport } from './ListImport';

const MAX_NAMED_ROWS = 8;

/** Names the rows with a message, which may be scrolled out of view. */
function RowErrorNotice(): ReactNode {
  const { errors } = useFormState<BookingFormValues>();
  const rowNumbers = Object.entries(errors.rows ?? {}).flatMap(([index, rowErrors]) =>
    rowErrors ? Number(index) + 1 : [],
  );
  if (rowNumbers.length === 0) return null;
  const namedRows = rowNumbers.slice(0, MAX_NAMED_ROWS).join(', ');
  const otherCount = rowNumbers.length - MAX_NAMED_ROWS;
  return (
    <Notice
      tone="warning"
      message={`Check ${rowNumbers.length === 1 ? 'row' : 'rows'} ${namedRows}${otherCount > 0 ? ` and ${otherCount} more` : ''}`}
    />
  );
}

export function BatchFormView({
  schedule,
  batch,
}: {
  schedule: Schedule;
  batch: BatchForm;
}): ReactNode {
  const { form, booking, listReport, remainingCount } = batch;
  return (
    <Screen
      title="Add appointments"
      subtitle={formatScheduleTitle(schedule)}
      isWide
      footer={
        <BookingFooter booking={booking}>
          <RowErrorNotice />
          <Button
            label="Save"
            variant="main"
            isWrite
            isLoading={booking.isPending}
            onPress={form.submit}
          />
        </BookingFooter>
      }
    >
      {!isScheduleOpen(schedule.status) && (
        <Notice
          tone="warning"
          message={`This schedule is ${schedule.status} and takes no bookings.`}
        />
      )}
      <ListImport isDisabled={booking.isLocked} onRead={batch.addList} />
      {listReport && (
        <Notice
          title={`${formatCount(listReport.patientCount, 'row')} read`}
          message={[...listReport.notices, 'Nothing is booked until you save.'].join('\n')}
        />
      )}
      {remainingCount > 0 && (
        <Notice
          icon="layers"
          message={`${formatCount(remainingCount, 'more row')} will be offered after you save these.`}
        />
      )}
      <Section title="Patients" action={<Badge label={formatOccupancy(schedule)} />}>
        <BatchRows form={form} isLocked={booking.isLocked} />
      </Section>
    </Screen>
  );
}
