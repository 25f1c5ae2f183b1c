/** A fault that the operator must fix. Its message is printed without a stack trace. */
export class StartupError extends Error {
  override name = 'StartupError';
}

export interface RunningProcess {
  stop(): Promise<void>;
}

/** Runs an entry point until SIGINT or SIGTERM. */
export async function runUntilSignal(start: () => Promise<RunningProcess>): Promise<void> {
  // The listeners stay registered, because npm and tsx forward a terminal's signal a second time.
  const signalReceived = new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  try {
    const runningProcess = await start();
    await signalReceived;
    await runningProcess.stop();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
