export interface Chime {
  /** Resolves when playback has started. */
  play: () => Promise<void>;
  /** The browser plays no sound until the user taps or presses a key. */
  isBlocked: boolean;
}
