import {
  formatWindow,
  getZonedTime,
  type Board,
  type Lobby,
  type PublicSchedule,
} from '@turnwell/domain';
import type { EmptyStateProps } from '@/components/ui';
import { formatRoom } from '@/shared/i18n/format';
import { getLocale, type Locale } from '@/shared/i18n/locale';
import type { LiveQuery } from './hooks/useLiveQuery';

/** The room, or the doctor when there is none. */
export function describeDestination({ room, doctorName, language }: Board): string {
  return room ? formatRoom(room, language) : doctorName;
}

export function describeCall(board: Board): string {
  return getLocale(board.language).t('board.announcement', {
    token: board.nowServingToken,
    destination: describeDestination(board),
  });
}

/** `detail` is the expected time during a delay, and otherwise the schedule's window. */
export function describeStatus(
  schedule: PublicSchedule,
  { language, timezone }: Board,
): { label: string; detail: string } {
  const { t } = getLocale(language);
  const { status, delayMinutes, expectedResumeAt } = schedule;
  return {
    label: t(`status.${status}`, { minutes: delayMinutes }),
    detail: expectedResumeAt
      ? t('status.expectedAt', { time: getZonedTime(expectedResumeAt, timezone) })
      : formatWindow(schedule),
  };
}

/** Why `query` has no data; null while it is still loading. */
export function describeFailure(
  { data, isReconnecting }: LiveQuery<unknown>,
  subject: 'board' | 'ticket',
  t: Locale['t'],
): Omit<EmptyStateProps, 'action'> | null {
  if (data === null)
    return {
      icon: 'lock',
      title: t(`${subject}.unavailable`),
      message: t(`${subject}.unavailableHint`),
    };
  return isReconnecting
    ? { icon: 'wifi-off', title: t('connection.reconnecting'), message: t('connection.hint') }
    : null;
}

export function describeLastUpdate({ language, updatedAt, timezone }: Board | Lobby): string {
  return getLocale(language).t('connection.lastUpdate', {
    time: getZonedTime(updatedAt, timezone),
  });
}
