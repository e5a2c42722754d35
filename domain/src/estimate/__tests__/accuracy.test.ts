import { describe, expect, test } from 'vitest';
import { trainModel } from '../index';
import { evaluateModel, generateDays } from './simulation';

const PROFILES = {
  'a twelve-minute doctor': { meanMinutes: 12, patientCount: 18 },
  'a three-minute doctor': { meanMinutes: 3, patientCount: 50 },
  'a fifty-minute doctor': { meanMinutes: 50, patientCount: 7, windowMinutes: 420 },
  'a short list in a long window': { meanMinutes: 6, patientCount: 5, windowMinutes: 480 },
  'arrivals over time': { meanMinutes: 8, patientCount: 28, arrivalSpanMinutes: 180 },
  'idle gaps': { meanMinutes: 8, patientCount: 20, arrivalSpanMinutes: 420, windowMinutes: 480 },
  'a daily pause': { meanMinutes: 5, patientCount: 30, pauseMinutes: 30 },
};
const EVALUATION_SEED = 987654321;

describe.each(Object.entries(PROFILES))('%s', { timeout: 60_000 }, (_name, profile) => {
  const days = generateDays(100, profile, EVALUATION_SEED);

  test("after 100 days, the error is within 5% of the oracle's and about 80% of calls are in range", () => {
    const { errorRatio, coverage } = evaluateModel(trainModel(generateDays(100, profile)), days);
    expect(errorRatio).toBeLessThan(1.05);
    expect(coverage).toBeGreaterThan(0.75);
    expect(coverage).toBeLessThan(0.85);
  });

  test("after 3 days, the error is within 25% of the oracle's and the range is not too narrow", () => {
    const { errorRatio, coverage } = evaluateModel(trainModel(generateDays(3, profile)), days);
    expect(errorRatio).toBeLessThan(1.25);
    expect(coverage).toBeGreaterThan(0.75);
  });
});
