const { transformSync } = require('esbuild');

/** Adds no runtime helpers to functions, so `page.evaluate` can serialize them. */
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, { sourcefile, loader: 'ts', format: 'cjs', sourcemap: 'inline' }),
};
