import AsyncStorage from '@react-native-async-storage/async-storage';
import { UNDO_WINDOW_MS } from '@turnwell/domain';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useSessionStore } from '@/shared/session/sessionStore';

export interface UndoableAction {
  actionId: string;
  scheduleId: string;
  appointmentIds: string[];
  /** Names tokens only, because it is stored on the device. */
  label: string;
  expiresAt: number;
}

/** This session's recent actions, newest first. They survive a reload. */
export const useUndoStore = create<{ actions: UndoableAction[] }>()(
  persist(() => ({ actions: [] as UndoableAction[] }), {
    name: 'turnwell.undo',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

useSessionStore.subscribe((session, previous) => {
  if (session.sessionToken !== previous.sessionToken) useUndoStore.setState({ actions: [] });
});

/** An action supersedes earlier ones on the same appointments, which the server would now refuse. */
export function recordUndoableAction(action: Omit<UndoableAction, 'expiresAt'>): void {
  if (action.appointmentIds.length === 0) return;
  const isStillUndoable = ({ appointmentIds, expiresAt }: UndoableAction): boolean =>
    expiresAt > Date.now() && !appointmentIds.some((id) => action.appointmentIds.includes(id));
  useUndoStore.setState(({ actions }) => ({
    actions: [
      { ...action, expiresAt: Date.now() + UNDO_WINDOW_MS },
      ...actions.filter(isStillUndoable),
    ],
  }));
}

export function removeUndoableAction(actionId: string): void {
  useUndoStore.setState(({ actions }) => ({
    actions: actions.filter((action) => action.actionId !== actionId),
  }));
}
