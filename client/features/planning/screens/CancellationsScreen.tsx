import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { goBack, QueryView, Screen } from '@/components/layout';
import { Button, Notice } from '@/components/ui';
import { TellPatientsList } from '@/features/tickets/components/TellPatientsList';
import { describeAbsence } from '../absenceLabels';
import { useCancellations } from '../hooks/useAbsence';

/** Reads the list from the server, so that it survives a reload or a lost response to the cancellation. */
export function CancellationsScreen(): ReactNode {
  const { doctorId, fromDate, toDate } = useLocalSearchParams<{
    doctorId: string;
    fromDate: string;
    toDate: string;
  }>();
  return (
    <Screen title="Doctor away" footer={<Button label="Done" variant="primary" onPress={goBack} />}>
      <QueryView query={useCancellations(doctorId, { fromDate, toDate })}>
        {(absence) => (
          <>
            <Notice message={`${describeAbsence(absence)} cancelled on these days.`} />
            <TellPatientsList change="cancelled" groups={absence.schedules} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
