/** The number of runs of a property test: FAST_CHECK_RUN_COUNT, or defaultCount if that is not set. */
export function getRunCount(defaultCount) {
  return Number(process.env.FAST_CHECK_RUN_COUNT ?? defaultCount);
}
