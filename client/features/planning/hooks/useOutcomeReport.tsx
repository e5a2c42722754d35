import { formatCount, formatDate } from '@turnwell/domain';
import { useState, type ReactNode } from 'react';
import { Button, Column, ListRow, Notice, Sheet, showToast } from '@/components/ui';
import type { ScheduleOutcome } from '../services/planning.service';

interface OutcomeReport {
  reportOutcome: (outcome: ScheduleOutcome) => void;
  outcomeSheet: ReactNode;
}

function describeOutcome({ scheduleCount, verb }: ScheduleOutcome): string {
  return `${scheduleCount === 0 ? 'No schedules' : formatCount(scheduleCount, 'schedule')} ${verb}`;
}

/**
 * Reports a write with a toast, or with a sheet that lists its rejected dates. `onDismiss` runs
 * after either; `hasWritten` is false when every schedule was rejected.
 */
export function useOutcomeReport(onDismiss: (hasWritten: boolean) => void): OutcomeReport {
  const [outcome, setOutcome] = useState<ScheduleOutcome | null>(null);
  const closeSheet = (): void => {
    setOutcome(null);
    onDismiss(outcome?.scheduleCount !== 0);
  };

  return {
    reportOutcome: (result) => {
      if (result.rejected.length > 0) return setOutcome(result);
      showToast(describeOutcome(result));
      onDismiss(true);
    },
    outcomeSheet: outcome && (
      <Sheet
        title={describeOutcome(outcome)}
        onClose={closeSheet}
        footer={<Button label="Done" variant="primary" onPress={closeSheet} />}
      >
        <Notice
          tone="warning"
          message={`${formatCount(outcome.rejected.length, 'date')} could not be ${outcome.verb}.`}
        />
        <Column gap="none">
          {outcome.rejected.map(({ date, message }, index) => (
            <ListRow key={index} title={formatDate(date, 'withYear')} subtitle={message} />
          ))}
        </Column>
      </Sheet>
    ),
  };
}
