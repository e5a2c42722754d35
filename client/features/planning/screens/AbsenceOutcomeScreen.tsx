import type { Absence } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { goBack, Screen } from '@/components/layout';
import { Button, Notice } from '@/components/ui';
import { TellPatientsList } from '@/features/tickets/components/TellPatientsList';
import { describeAbsence } from '../absenceLabels';

export function AbsenceOutcomeScreen({ absence }: { absence: Absence }): ReactNode {
  return (
    <Screen
      title="Doctor away"
      footer={<Button label="Done" variant="primary" onPress={goBack} />}
    >
      <Notice tone="success" message={`${describeAbsence(absence)} cancelled.`} />
      <TellPatientsList change="cancelled" groups={absence.schedules} />
    </Screen>
  );
}
