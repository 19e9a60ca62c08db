let pendingJobCount = 0;

/** Whether media is being fetched or decoded, which a screenshot should wait for. */
export function hasPendingJobs(): boolean {
  return pendingJobCount > 0;
}

export function trackJob<Request, Result>(
  run: (request: Request) => Promise<Result>,
): (request: Request) => Promise<Result> {
  return (request) => {
    pendingJobCount += 1;
    return run(request).finally(() => (pendingJobCount -= 1));
  };
}
