// Jest's `--filter` for the tests that need no backend.
module.exports = (paths) => ({
  filtered: paths.filter((path) => !path.endsWith('phones.test.jsx')).map((test) => ({ test })),
});
