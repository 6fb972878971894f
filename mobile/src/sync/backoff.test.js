import { computeRetryDelayMs } from "./backoff.js";

test.each([
  { failureCount: 1, expectedRangeMs: [1000, 2000] },
  { failureCount: 3, expectedRangeMs: [4000, 8000] },
  { failureCount: 2000, expectedRangeMs: [150_000, 300_000] },
])(
  "failure $failureCount is retried within $expectedRangeMs",
  ({ failureCount, expectedRangeMs }) => {
    const rangeMs = [0, 1].map((randomFraction) =>
      computeRetryDelayMs(failureCount, randomFraction),
    );

    expect(rangeMs).toEqual(expectedRangeMs);
  },
);
