import type { Board } from '@turnwell/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createCallAnnouncer, type CallAnnouncer, type CallState } from '../callAnnouncer';
import type { Sound } from '../sound/useSound';

/** Announces the calls that appear in `boards` after the first render. */
export function useCalls(boards: Board[], sound: Sound): CallState {
  const [state, setState] = useState<CallState>({
    highlightedDoctorIds: [],
    currentCall: undefined,
  });
  const announcerRef = useRef<CallAnnouncer>(null);
  const playCall = useEffectEvent((call: Board) => sound.playCall(call));
  useEffect(() => {
    announcerRef.current = createCallAnnouncer({
      playCall: (call) => playCall(call),
      onChange: setState,
    });
    return announcerRef.current.stop;
  }, []);
  useEffect(() => announcerRef.current?.updateBoards(boards), [boards]);
  return state;
}
