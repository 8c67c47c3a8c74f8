const MAX_LENGTH = 120;

/** One line of a cell's text, short enough for a list row. */
export function shortenText(text: string): string {
  const line = text.slice(0, MAX_LENGTH).replace(/\s+/g, ' ').trim();
  return text.length > MAX_LENGTH ? `${line}…` : line;
}
