import { expect } from 'vitest';

export async function expectFailure(responsePromise, status, code) {
  expect(await responsePromise).toMatchObject({ success: false, status, code });
}

export async function expectFieldError(responsePromise, field, message = expect.any(String)) {
  expect(await responsePromise).toMatchObject({
    status: 422,
    code: 'validation_failed',
    errors: [{ field, message }],
  });
}

/** Sends `count` requests at once, and counts the responses by status. */
export async function countConcurrentStatuses(count, sendRequest) {
  const counts = {};
  for (const { status } of await Promise.all(
    Array.from({ length: count }, (_, index) => sendRequest(index)),
  )) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}
