/** Starts all calls at once. */
export function runConcurrently<Result>(
  count: number,
  run: (index: number) => PromiseLike<Result>,
) {
  return Promise.all(Array.from({ length: count }, (_, index) => run(index)));
}

export function getSortedStatuses(responses: { status: number }[]) {
  return responses.map(({ status }) => status).sort();
}
