import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BoardDisplay } from '../components/BoardDisplay';
import type { BoardSource } from '../services/board.service';

export function LobbyScreen(): ReactNode {
  const { clinicId, displayKey } = useLocalSearchParams<BoardSource>();
  return <BoardDisplay source={{ clinicId, displayKey }} />;
}
