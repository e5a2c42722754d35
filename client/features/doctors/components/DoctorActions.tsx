import type { Doctor } from '@turnwell/domain';
import type { ReactNode } from 'react';
import { goBack } from '@/components/layout';
import { Button, Row, showToast, useConfirmation } from '@/components/ui';
import { useWrite } from '@/shared/hooks/useWrite';
import { deleteDoctor, updateDoctor } from '../services/doctor.service';

export function DoctorActions({ doctor }: { doctor: Doctor }): ReactNode {
  const { requestConfirmation, confirmationSheet } = useConfirmation();
  const activation = useWrite(async (active: boolean) => {
    await updateDoctor(doctor, { active });
    showToast(active ? 'Doctor is active again' : 'Doctor is now inactive');
  });
  const deletion = useWrite(async () => {
    await deleteDoctor(doctor);
    showToast('Doctor deleted');
    goBack();
  });

  const confirmDeactivation = (): void =>
    requestConfirmation({
      title: 'Make this doctor inactive?',
      message: `${doctor.displayName} takes no new schedules or bookings and leaves the public pages. Booked patients stay booked; use Doctor away to move or cancel them.`,
      confirmLabel: 'Make inactive',
      isDestructive: true,
      onConfirm: () => activation.mutate(false),
    });
  const confirmDeletion = (): void =>
    requestConfirmation({
      title: 'Delete this doctor?',
      message: `${doctor.displayName} and their empty schedules are deleted. This cannot be undone.`,
      confirmLabel: 'Delete doctor',
      isDestructive: true,
      onConfirm: deletion.mutate,
    });

  return (
    <Row isWrapping>
      <Button
        label={doctor.active ? 'Make inactive' : 'Make active'}
        isFlexible
        isWrite
        isLoading={activation.isPending}
        onPress={doctor.active ? confirmDeactivation : () => activation.mutate(true)}
      />
      <Button
        label="Delete"
        icon="trash-2"
        variant="danger"
        isFlexible
        isWrite
        isLoading={deletion.isPending}
        onPress={confirmDeletion}
      />
      {confirmationSheet}
    </Row>
  );
}
