import type { Language } from '@turnwell/domain';
import { getAvailableVoicesAsync, speak, stop, type Voice, type WebVoice } from 'expo-speech';
import { waitForTimeout } from './waitForTimeout';

/** A browser without voices never answers the request for them. */
const VOICE_LIST_TIMEOUT_MS = 2000;
/** Speech engines can stall without reporting an end or an error. */
const SPEECH_TIMEOUT_MS = 10_000;

/** Browsers flag a remote voice, and Android's engine marks one in its identifier. */
function isLocalVoice({ localService, identifier }: Voice & Partial<WebVoice>): boolean {
  return localService ?? !identifier.endsWith('-network');
}

export async function findLocalVoice(language: Language): Promise<Voice | undefined> {
  const voices = await Promise.race([
    getAvailableVoicesAsync(),
    waitForTimeout(VOICE_LIST_TIMEOUT_MS).then((): Voice[] => []),
  ]);
  const candidates: (Voice & Partial<WebVoice>)[] = voices.filter(
    (voice) => voice.language.split(/[-_]/)[0] === language && isLocalVoice(voice),
  );
  // Apple's lists also hold novelty voices; the standard ones have this prefix.
  return (
    candidates.find(({ identifier }) => identifier.startsWith('com.apple.voice.')) ??
    candidates.find(({ isDefault }) => isDefault) ??
    candidates[0]
  );
}

/** Resolves when the speech has ended, for any reason. */
export function speakText(text: string, { identifier, language }: Voice): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(stopSpeech()), SPEECH_TIMEOUT_MS);
    const handleEnd = (): void => {
      clearTimeout(timer);
      resolve();
    };
    speak(text, {
      language,
      voice: identifier,
      onDone: handleEnd,
      onStopped: handleEnd,
      onError: handleEnd,
    });
  });
}

/** `stop` rejects in a browser without speech synthesis, where there is nothing to stop. */
export function stopSpeech(): Promise<void> {
  return stop().catch(() => {});
}
