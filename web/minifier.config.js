const minifyWithTerser = require('metro-minify-terser');

/** In order of frequency in JavaScript. */
const LETTERS = 'etnorisaculdfphmgvybwxjkqzETNORISACULDFPHMGVYBWXJKQZ';

function getIdentifier(index) {
  const prefix =
    index < LETTERS.length ? '' : getIdentifier(Math.floor(index / LETTERS.length) - 1);
  return prefix + LETTERS[index % LETTERS.length];
}

// By default Terser picks another sequence of names for each module, which compresses worse. This
// option cannot go in Metro's `minifierConfig`, because a function cannot be sent to a worker.
const TERSER_OPTIONS = { mangle: { nth_identifier: { get: getIdentifier } } };

module.exports = (options) => minifyWithTerser({ ...options, config: TERSER_OPTIONS });
