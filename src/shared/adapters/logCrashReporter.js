export const logCrashReporter = {
  // eslint-disable-next-line no-console -- The device log is where this reporter writes.
  report: (error) => console.error(error),
};
