const { transformSync } = require('esbuild');

/** Converts plain ES modules to CommonJS, many times faster than the preset's Babel. */
module.exports = {
  process(source, path) {
    return transformSync(source, {
      format: 'cjs',
      loader: path.endsWith('.ts') ? 'ts' : 'tsx',
      jsx: 'automatic',
      sourcefile: path,
      sourcemap: true,
    });
  },
};
