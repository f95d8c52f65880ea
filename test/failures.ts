/** A failure that a test causes on purpose. */
export class SimulatedFailure extends Error {}

let unexpectedFailures: unknown[] = [];

/** The fake phone's log. Anything in it after a test fails that test. */
export function logFailure(error: unknown): void {
  if (!(error instanceof SimulatedFailure)) unexpectedFailures.push(error);
}

/** Returns what has been logged, and empties the log. */
export function takeLoggedFailures(): unknown[] {
  const failures = unexpectedFailures;
  unexpectedFailures = [];
  return failures;
}
