import { isAppointmentOpen, type AppointmentDetail, type Schedule } from '@turnwell/domain';
import { useState, type ReactNode } from 'react';
import { goBack } from '@/components/layout';
import { Button, Row, Section, showToast, useConfirmation } from '@/components/ui';
import { listMovableAppointments, MoveSheet } from '@/features/queue/components/MoveSheet';
import { TicketActions } from '@/features/tickets/components/TicketActions';
import { useWrite } from '@/shared/hooks/useWrite';
import { deleteAppointment } from '../services/appointment.service';
import { EditPatientSheet } from './EditPatientSheet';
import { PrioritySheet } from './PrioritySheet';

const BUTTON_PROPS = { isCompact: true, isFlexible: true, isWrite: true };

export function AppointmentActions({
  appointment,
  schedule,
}: {
  appointment: AppointmentDetail;
  schedule: Schedule;
}): ReactNode {
  const [openSheet, setOpenSheet] = useState<'priority' | 'edit' | 'move' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { requestConfirmation, confirmationSheet } = useConfirmation();
  const deletion = useWrite(async () => {
    await deleteAppointment(appointment);
    showToast(`Token ${appointment.token} deleted`);
    goBack();
  });
  const requestDeletion = (): void =>
    requestConfirmation({
      title: 'Delete this appointment?',
      message: `The booking for ${appointment.patient.name} and its history are removed for good.`,
      confirmLabel: 'Delete appointment',
      isDestructive: true,
      onConfirm: deletion.mutate,
    });

  return (
    <>
      {isAppointmentOpen(appointment.status) && (
        <Row isWrapping>
          <Button
            {...BUTTON_PROPS}
            label="Change priority"
            icon="flag"
            onPress={() => setOpenSheet('priority')}
          />
          <Button
            {...BUTTON_PROPS}
            label="Edit patient"
            icon="edit-2"
            onPress={() => setOpenSheet('edit')}
          />
          {listMovableAppointments([appointment]).length > 0 && (
            <Button
              {...BUTTON_PROPS}
              label="Move"
              icon="corner-up-right"
              onPress={() => setOpenSheet('move')}
            />
          )}
          {appointment.status === 'booked' && (
            <Button
              {...BUTTON_PROPS}
              label="Delete"
              icon="trash-2"
              variant="danger"
              isLoading={deletion.isPending}
              onPress={requestDeletion}
            />
          )}
        </Row>
      )}
      {isAppointmentOpen(appointment.status) && (
        <Section title="Ticket">
          <TicketActions appointment={appointment} schedule={schedule} />
        </Section>
      )}
      {openSheet === 'priority' && <PrioritySheet appointment={appointment} onClose={closeSheet} />}
      {openSheet === 'edit' && <EditPatientSheet appointment={appointment} onClose={closeSheet} />}
      {openSheet === 'move' && (
        <MoveSheet schedule={schedule} appointments={[appointment]} onClose={closeSheet} />
      )}
      {confirmationSheet}
    </>
  );
}
