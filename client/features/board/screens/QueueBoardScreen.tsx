import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BoardDisplay } from '../components/BoardDisplay';
import { useLandscapeLock } from '../hooks/useDisplayMode';
import type { BoardSource } from '../services/board.service';

export function QueueBoardScreen(): ReactNode {
  useLandscapeLock();
  return <BoardDisplay source={useLocalSearchParams<BoardSource>()} />;
}
