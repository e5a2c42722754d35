import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Board } from '@turnwell/domain';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { describeCall } from '../boardText';
import { findLocalVoice, speakText, stopSpeech } from './speech';
import { useChime } from './useChime';
import { waitForTimeout } from './waitForTimeout';

const CHIME_DURATION_MS = 1400;

/** `isSoundOn` is unset until the switch is first used on this device. */
export const useSoundStore = create<{ isSoundOn?: boolean }>()(
  persist(() => ({}), { name: 'turnwell.sound', storage: createJSONStorage(() => AsyncStorage) }),
);

export interface Sound {
  isOn: boolean;
  isBlocked: boolean;
  setIsOn: (isOn: boolean) => void;
  /** Plays the chime, then speaks the call. Resolves when both have ended. */
  playCall: (call: Board) => Promise<void>;
}

export function useSound(isOnByDefault: boolean): Sound {
  const isOn = useSoundStore(({ isSoundOn }) => isSoundOn) ?? isOnByDefault;
  const isAudible = useIsFocused() && isOn;
  const chime = useChime(isAudible);
  const isAudibleRef = useRef(false);

  useEffect(() => {
    if (!isAudible) return;
    isAudibleRef.current = true;
    return () => {
      isAudibleRef.current = false;
      void stopSpeech();
    };
  }, [isAudible]);

  return {
    isOn,
    isBlocked: isOn && chime.isBlocked,
    setIsOn: (isSoundOn) => void useSoundStore.setState({ isSoundOn }),
    playCall: async (call) => {
      if (!isAudible || chime.isBlocked) return;
      const [voice] = await Promise.all([
        findLocalVoice(call.language),
        // The call is still spoken when the chime fails to load.
        Promise.allSettled([chime.play().then(() => waitForTimeout(CHIME_DURATION_MS))]),
      ]);
      if (voice && isAudibleRef.current) await speakText(describeCall(call), voice);
    },
  };
}
