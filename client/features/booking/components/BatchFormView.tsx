import { formatCount, isScheduleOpen, type Schedule } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout';
import { Badge, Button, Notice, Section } from '@/components/ui';
import { formatOccupancy } from '@/features/schedules/scheduleLabels';
import type { BatchForm } from '../hooks/useBatchForm';
import { formatScheduleTitle } from '../bookingLabels';
import { BatchRows } from './BatchRows';
import { BookingFooter } from './BookingFooter';
import { ListImport } from './ListImport';
import { RowErrorNotice } from './RowErrorNotice';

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
          <RowErrorNotice form={form} />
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
