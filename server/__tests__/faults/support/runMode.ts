import { expect, inject } from 'vitest';

/** True under `npm run test:faults`; `npm test` runs the short form. */
export const IS_FULL_RUN = inject('isFullRun') === true;

export function reportFigures(figures) {
  if (IS_FULL_RUN) console.info(figures);
}

/** Only the full run checks time: the short form must pass on a loaded machine. */
export function checkDeadline(label, durationsMs, deadlineMs) {
  if (!IS_FULL_RUN) return;
  const maximumMs = Math.round(Math.max(...durationsMs));
  console.info(`${label}: at most ${maximumMs} ms in ${durationsMs.length} samples`);
  expect.soft(maximumMs, label).toBeLessThanOrEqual(deadlineMs);
}
