let pendingJobCount = 0;

/** Whether a query runs or media is being fetched or decoded, which a screenshot should wait for. */
export function hasPendingJobs(): boolean {
  return pendingJobCount > 0;
}

export function trackJob<Parameters extends unknown[], Result>(
  run: (...parameters: Parameters) => Promise<Result>,
): (...parameters: Parameters) => Promise<Result> {
  return (...parameters) => {
    pendingJobCount += 1;
    return run(...parameters).finally(() => (pendingJobCount -= 1));
  };
}
