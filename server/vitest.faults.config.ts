import { mergeConfig } from 'vitest/config';
import baseConfig from './vitest.config.ts';

/** The fault tests at full counts, with deadlines. Files run one at a time because they measure. */
export default mergeConfig(baseConfig, {
  test: {
    include: ['__tests__/faults/*.test.ts'],
    provide: { isFullRun: true },
    fileParallelism: false,
    reporters: ['verbose'],
    testTimeout: 30 * 60_000,
  },
});
