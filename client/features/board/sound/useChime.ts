import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import chimeAsset from '@/assets/chime.wav';
import type { Chime } from './chime.types';

export function useChime(_isEnabled: boolean): Chime {
  // On iOS, ending the audio session after the chime would cut off the speech that follows it.
  const player = useAudioPlayer(chimeAsset, { keepAudioSessionActive: true });
  return {
    isBlocked: false,
    play: async () => {
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
      await player.seekTo(0);
      player.play();
    },
  };
}
