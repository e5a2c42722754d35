import type { Board } from '@turnwell/domain';
import { useEffect, useState } from 'react';

const MAX_PAGE_SIZE = 12;
const PAGE_DURATION_MS = 10_000;

export interface BoardPage {
  boards: Board[];
  pageIndex: number;
  pageCount: number;
  /** The number of boards on a full page. */
  pageSize: number;
}

/** Cycles through pages of even size, and stays on the page of `currentCall` while there is one. */
export function useBoardPage(
  boards: Board[],
  currentCall: Board | undefined,
  isPaged: boolean,
): BoardPage {
  const pageCount = isPaged ? Math.max(1, Math.ceil(boards.length / MAX_PAGE_SIZE)) : 1;
  const pageSize = Math.ceil(boards.length / pageCount);
  const [cycleIndex, setCycleIndex] = useState(0);
  const callIndex = boards.findIndex(({ doctorId }) => doctorId === currentCall?.doctorId);
  const isCycling = pageCount > 1 && callIndex < 0;
  const pageIndex = callIndex < 0 ? cycleIndex % pageCount : Math.floor(callIndex / pageSize);

  useEffect(() => {
    // The following page comes right after a call, so frequent calls cannot keep it hidden.
    if (pageCount === 1) return;
    const timer = setTimeout(() => setCycleIndex(pageIndex + 1), isCycling ? PAGE_DURATION_MS : 0);
    return () => clearTimeout(timer);
  }, [isCycling, pageIndex, pageCount]);

  const startIndex = pageIndex * pageSize;
  return {
    boards: boards.slice(startIndex, startIndex + pageSize),
    pageIndex,
    pageCount,
    pageSize,
  };
}
