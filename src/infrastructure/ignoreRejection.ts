/** For device effects whose failure must not interrupt the user: sound, haptics, keep-awake. */
export function ignoreRejection(promise: Promise<unknown>): void {
  promise.catch(() => undefined);
}
