import type { Board, DisplayKeyResult, Lobby } from '@turnwell/domain';
import { sendRequest } from '@/shared/api/client';
import { PATHS } from '@/shared/api/paths';

/** The route parameters of a board. Without `doctorId` it is the lobby. */
export type BoardSource = { clinicId: string; doctorId?: string; displayKey?: string };

/** One doctor's board is returned as a lobby of one. */
export async function fetchBoards({ clinicId, doctorId, displayKey }: BoardSource): Promise<Lobby> {
  const query = { displayKey };
  if (!doctorId) return sendRequest('GET', PATHS.lobby, { pathParams: { clinicId }, query });
  const board = await sendRequest<Board>('GET', PATHS.board, {
    pathParams: { clinicId, doctorId },
    query,
  });
  return { ...board, boards: [board] };
}

export function fetchDisplayKey(clinicId: string): Promise<DisplayKeyResult> {
  return sendRequest('GET', PATHS.displayKey, { pathParams: { clinicId } });
}

export function replaceDisplayKey(clinicId: string): Promise<DisplayKeyResult> {
  return sendRequest('POST', PATHS.displayKey, { pathParams: { clinicId } });
}
