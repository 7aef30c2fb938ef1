const minifyWithTerser = require('metro-minify-terser');

const LETTERS = 'etnrosiaulcdfphmgvybwxkjqzETNROSIAULCDFPHMGVYBWXKJQZ';

const nthName = (n) =>
  LETTERS[n % LETTERS.length] + (n < LETTERS.length ? '' : nthName(Math.floor(n / LETTERS.length) - 1));

// Terser would order the letters anew for each module. With the same names in all, a bundle compresses 3% better.
// The option is a function, which `minifierConfig` cannot carry to Metro's workers.
module.exports = ({ config, ...file }) =>
  minifyWithTerser({
    ...file,
    config: { ...config, mangle: { ...config.mangle, nth_identifier: { get: nthName } } },
  });
