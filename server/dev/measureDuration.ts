/** Resolves to the milliseconds that `work` took. */
export async function measureDuration(work: () => Promise<unknown>): Promise<number> {
  const startTime = performance.now();
  await work();
  return performance.now() - startTime;
}
