import { isScheduleOpen, type ScheduleDetail } from '@turnwell/domain';
import { useState, type ReactNode } from 'react';
import { Button, Column, Row } from '@/components/ui';
import { StaffStatusLine } from '@/features/schedules/components/ScheduleStatusLine';
import { useWrite } from '@/shared/hooks/useWrite';
import { changeScheduleStatus } from '../services/queue.service';
import { PauseSheet } from './PauseSheet';
import { getOutcomeLabel, StatusOutcomeSheet } from './StatusOutcomeSheet';

/** The schedule's status, with Pause or Resume. */
export function QueueStatusRow({ detail }: { detail: ScheduleDetail }): ReactNode {
  const { schedule } = detail;
  const [openSheet, setOpenSheet] = useState<'pause' | 'outcome' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const resume = useWrite(() => changeScheduleStatus(schedule, { status: 'running' }));
  const outcomeLabel = getOutcomeLabel(detail);
  return (
    <>
      <Row>
        <Column isFlexible>
          <StaffStatusLine schedule={schedule} />
        </Column>
        {schedule.status === 'delayed' ? (
          <Button
            label="Resume"
            icon="play"
            variant="primary"
            isCompact
            isWrite
            isLoading={resume.isPending}
            onPress={resume.mutate}
          />
        ) : (
          isScheduleOpen(schedule.status) && (
            <Button
              label="Pause"
              icon="pause"
              isCompact
              isWrite
              onPress={() => setOpenSheet('pause')}
            />
          )
        )}
      </Row>
      {outcomeLabel && (
        <Button label={outcomeLabel} isCompact onPress={() => setOpenSheet('outcome')} />
      )}
      {openSheet === 'pause' && <PauseSheet schedule={schedule} onClose={closeSheet} />}
      {openSheet === 'outcome' && <StatusOutcomeSheet outcome={detail} onClose={closeSheet} />}
    </>
  );
}
