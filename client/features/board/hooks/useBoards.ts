import { getBoardRoom, getLobbyRoom, type Board, type Lobby } from '@turnwell/domain';
import { queryClient } from '@/shared/api/queryClient';
import { useRealtimeEvent } from '@/shared/realtime/hooks';
import { fetchBoards, type BoardSource } from '../services/board.service';
import { useLiveQuery, type LiveQuery } from './useLiveQuery';

/** Events and responses arrive in any order. Versions are comparable only within one schedule. */
function isNewerBoard(board: Board, other: Board): boolean {
  return board.schedule?.id === other.schedule?.id && board.version > other.version;
}

export function useBoards({ clinicId, doctorId, displayKey }: BoardSource): LiveQuery<Lobby> {
  const queryKey = ['boards', clinicId, doctorId, displayKey];
  const getCachedLobby = (): Lobby | null | undefined => queryClient.getQueryData(queryKey);

  const query = useLiveQuery({
    queryKey,
    displayKey,
    fetchData: async () => {
      const lobby = await fetchBoards({ clinicId, doctorId, displayKey });
      const boards = lobby.boards.map(
        (board) => getCachedLobby()?.boards.find((cached) => isNewerBoard(cached, board)) ?? board,
      );
      return { ...lobby, boards };
    },
    room: (doctorId ? getBoardRoom(clinicId, doctorId) : getLobbyRoom(clinicId)).toLowerCase(),
  });

  useRealtimeEvent('queue:update', (board) => {
    const lobby = getCachedLobby();
    if (lobby?.clinicId !== board.clinicId) return;
    const cached = lobby.boards.find((candidate) => candidate.doctorId === board.doctorId);
    if (cached?.schedule?.id !== board.schedule?.id) query.refetch();
    else if (cached && !isNewerBoard(cached, board))
      queryClient.setQueryData<Lobby>(queryKey, {
        ...lobby,
        updatedAt: board.updatedAt,
        boards: lobby.boards.map((candidate) => (candidate === cached ? board : candidate)),
      });
  });
  return query;
}
