/** Each switch is a URL parameter of the top window, read whenever it applies. */
export const SWITCH_LABELS = {
  denyCamera: 'Camera permission is denied',
  failWrites: 'Database writes fail',
  stallReads: 'Database reads never finish',
  diskFull: 'The disk is full',
  failPrinting: 'PDF printing fails',
} as const;

export type SwitchName = keyof typeof SWITCH_LABELS;

export function getParameter(name: string): string | null {
  return new URLSearchParams(window.parent.location.search).get(name);
}

export function setParameter(name: string, value: string | null): void {
  const url = new URL(window.parent.location.href);
  if (value === null) url.searchParams.delete(name);
  else url.searchParams.set(name, value);
  window.parent.history.replaceState(null, '', url);
}

export function isSwitchOn(name: SwitchName): boolean {
  return getParameter(name) !== null;
}
