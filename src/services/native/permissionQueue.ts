let lastRequest: Promise<unknown> = Promise.resolve();

/**
 * Runs permission requests one at a time. The activity keeps a single permission listener, so
 * overlapping React Native and Expo requests lose a result.
 */
export function enqueuePermissionRequest<Result>(request: () => Promise<Result>): Promise<Result> {
  const result = lastRequest.then(request, request);
  lastRequest = result;
  return result;
}
