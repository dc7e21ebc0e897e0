// A Jest transform for style sheets, which only Metro can compile.
module.exports = { process: () => ({ code: '' }) };
