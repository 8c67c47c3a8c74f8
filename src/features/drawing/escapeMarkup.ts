const SPECIAL_CHARACTERS = /[&<>"']/g;

/** Makes `text` literal in HTML and SVG, as content or as a quoted attribute value. */
export function escapeMarkup(text: string): string {
  return text.replace(SPECIAL_CHARACTERS, (character) => `&#${character.charCodeAt(0)};`);
}
