/** A failure that an operator can fix. Its message is printed as one line, without a stack. */
export class StartupError extends Error {}

export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}

/** Calls `stop` once on SIGTERM or SIGINT, then exits. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let shutdown: Promise<void> | undefined;
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => {
      shutdown ??= runEntryPoint(stop).then(() => process.exit(0));
    });
  }
}
