import { writeFile } from 'node:fs/promises';
import { relative } from 'node:path';
import { OUTPUT_DIRECTORY, type Capture } from './captureScenario';
import type { Variant } from './variants';

const STYLE = `
  body { display: flex; flex-wrap: wrap; gap: 24px; margin: 24px; background: #8791a5; font: 14px sans-serif; }
  figure { margin: 0; }
  figcaption { padding-bottom: 6px; color: white; }
  img { display: block; max-width: 600px; }`;

/** Writes one page with every capture of `variant`, and returns its path. */
export async function writeContactSheet(variant: Variant, captures: readonly Capture[]) {
  const figures = captures
    .filter((capture) => capture.variant === variant)
    .map(({ stateName, path, violations }) => {
      const caption = violations.length > 0 ? `${stateName} (${violations.length} !)` : stateName;
      const source = relative(OUTPUT_DIRECTORY, path);
      return `<figure><figcaption>${caption}</figcaption><a href="${source}"><img src="${source}"></a></figure>`;
    });
  const path = `${OUTPUT_DIRECTORY}/${variant.name}.html`;
  await writeFile(
    path,
    `<!doctype html><title>${variant.name}</title><style>${STYLE}</style>${figures.join('\n')}`,
  );
  return path;
}
