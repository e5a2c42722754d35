import { Asset } from 'expo-asset';
import { useEffect, useRef, useState } from 'react';
import chimeAsset from '@/assets/chime.wav';
import type { Chime } from './chime.types';

/** A context that is allowed to play also starts suspended, for less than this time. */
const STARTUP_TIMEOUT_MS = 1000;
const GESTURE_EVENTS = ['click', 'keydown'];

async function loadChime(context: AudioContext): Promise<AudioBuffer> {
  const response = await fetch(Asset.fromModule(chimeAsset).uri);
  return context.decodeAudioData(await response.arrayBuffer());
}

/** Uses Web Audio, because expo-audio does not report that the browser has blocked playback. */
export function useChime(isEnabled: boolean): Chime {
  const contextRef = useRef<AudioContext>(null);
  const bufferRef = useRef<AudioBuffer>(null);
  const [isBlocked, setIsBlocked] = useState(false);

  useEffect(() => {
    if (!isEnabled) return;
    const context = new AudioContext();
    contextRef.current = context;
    const updateState = (): void => setIsBlocked(context.state === 'suspended');
    const resumeContext = (): void => void context.resume().catch(updateState);
    const timer = setTimeout(updateState, STARTUP_TIMEOUT_MS);
    context.onstatechange = updateState;
    for (const name of GESTURE_EVENTS) addEventListener(name, resumeContext, true);
    return () => {
      clearTimeout(timer);
      for (const name of GESTURE_EVENTS) removeEventListener(name, resumeContext, true);
      void context.close();
    };
  }, [isEnabled]);

  return {
    isBlocked,
    play: async () => {
      const context = contextRef.current;
      // A suspended context would play the chime late, when it resumes.
      if (context?.state !== 'running') return;
      bufferRef.current ??= await loadChime(context);
      const source = new AudioBufferSourceNode(context, { buffer: bufferRef.current });
      source.connect(context.destination);
      source.start();
    },
  };
}
