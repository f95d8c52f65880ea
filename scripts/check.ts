/** Prints whether a claim holds. If it does not, the script goes on, and fails at its end. */
export function check(claim: string, holds: boolean): void {
  console.log(`${holds ? 'ok  ' : 'FAIL'}  ${claim}`);
  if (!holds) process.exitCode = 1;
}
