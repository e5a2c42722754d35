import type { ReactNode } from 'react';
import { Button, Notice } from '@/components/ui';
import { useNow } from '@/shared/hooks/useNow';
import { useWrite } from '@/shared/hooks/useWrite';
import { useMembership } from '@/shared/session/membership';
import { useHasJustChanged } from '../hooks/useHasJustChanged';
import { undoAction } from '../services/queue.service';
import { useUndoStore, type UndoableAction } from '../undoStore';

/** Offers the user's latest action on a schedule, or on any of `appointmentIds`. */
export function UndoBar({
  scheduleId,
  appointmentIds,
}: {
  scheduleId?: string;
  appointmentIds?: string[];
}): ReactNode {
  const { clinicId } = useMembership();
  const now = useNow();
  const isRelevant = (action: UndoableAction): boolean =>
    action.scheduleId === scheduleId ||
    action.appointmentIds.some((id) => appointmentIds?.includes(id));
  const action = useUndoStore(({ actions }) => actions.find(isRelevant));
  const undo = useWrite((target: UndoableAction) => undoAction(clinicId, target));
  const hasJustUndone = useHasJustChanged(undo.variables?.actionId);

  if (!action || action.expiresAt <= now) return null;
  return (
    <Notice
      tone="neutral"
      icon="check"
      message={action.label}
      action={
        <Button
          label="Undo"
          icon="rotate-ccw"
          variant="ghost"
          isCompact
          isWrite
          isLoading={undo.isPending}
          isDisabled={hasJustUndone}
          onPress={() => undo.mutate(action)}
        />
      }
    />
  );
}
