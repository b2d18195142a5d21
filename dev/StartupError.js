/** A start-up failure that the developer can fix. `message` is one line. */
export class StartupError extends Error {
  constructor(message) {
    super(message);
    this.name = 'StartupError';
  }
}

export function createBusyPortError(port) {
  return new StartupError(
    `Port ${port} is in use. Stop the program that uses it, or set OVERLINK_PORT_BASE to another base port.`,
  );
}

/** Prints `error`, without a stack trace if it is a StartupError, and exits. */
export function exitWithError(error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
