import { isAppointmentOpen, type PatientDetail } from '@turnwell/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, Column, showToast, Text, useConfirmation } from '@/components/ui';
import { useWrite } from '@/shared/hooks/useWrite';
import { erasePatient } from '../services/patient.service';

export function EraseButton({ patient }: { patient: PatientDetail }): ReactNode {
  const { requestConfirmation, confirmationSheet } = useConfirmation();
  const hasOpenVisit = patient.visits.some(({ status }) => isAppointmentOpen(status));
  const erasure = useWrite(async () => {
    await erasePatient(patient);
    showToast('Patient erased');
    router.dismissTo('/patients');
  });
  const confirmErasure = (): void =>
    requestConfirmation({
      title: 'Erase this patient?',
      message: `The name, phone, age, notes and reasons of ${patient.name} are removed from every visit. Counts and times stay in reports. This cannot be undone.`,
      confirmLabel: 'Erase for good',
      isDestructive: true,
      onConfirm: erasure.mutate,
    });

  return (
    <Column gap="xs">
      <Button
        label="Erase patient"
        icon="trash-2"
        variant="danger"
        isWrite
        isDisabled={hasOpenVisit}
        isLoading={erasure.isPending}
        onPress={confirmErasure}
      />
      {hasOpenVisit && (
        <Text variant="small" isSecondary isCentered>
          To erase this patient, first finish or cancel their open appointments.
        </Text>
      )}
      {confirmationSheet}
    </Column>
  );
}
