import type { EmbeddedImage } from '../reportInput';

/** Embeds each image once, however many figures show it. */
export class ImageRegistry {
  private readonly images: ReadonlyMap<string, EmbeddedImage>;
  private readonly definitionsByPath = new Map<string, { id: string; markup: string }>();

  constructor(images: ReadonlyMap<string, EmbeddedImage>) {
    this.images = images;
  }

  /** SVG that draws the image over (0, 0) to (`width`, `height`); empty when it is missing. */
  renderImage(path: string, width: number, height: number): string {
    const image = this.images.get(path);
    if (!image) return '';
    const { dataUri, widthPx, heightPx } = image;
    let definition = this.definitionsByPath.get(path);
    if (!definition) {
      const id = `image-${this.definitionsByPath.size}`;
      const markup = `<image id="${id}" width="${widthPx}" height="${heightPx}" href="${dataUri}"/>`;
      definition = { id, markup };
      this.definitionsByPath.set(path, definition);
    }
    return `<use href="#${definition.id}" transform="scale(${width / widthPx} ${height / heightPx})"/>`;
  }

  renderDefinitions(): string {
    const markups = [...this.definitionsByPath.values()].map(({ markup }) => markup);
    return `<svg class="definitions"><defs>${markups.join('')}</defs></svg>`;
  }
}
