const DAY_MS = 86_400_000;

// Creating an Intl formatter is slow on Android, and each row of the list needs one.
const dateFormats = new Map<string, Intl.DateTimeFormat>();

function getDateFormat(languageTag: string, hasYear: boolean): Intl.DateTimeFormat {
  const key = `${languageTag} ${hasYear}`;
  const dateFormat =
    dateFormats.get(key) ??
    new Intl.DateTimeFormat(languageTag, {
      day: 'numeric',
      month: 'short',
      year: hasYear ? 'numeric' : undefined,
    });
  dateFormats.set(key, dateFormat);
  return dateFormat;
}

/** Counts calendar days in the phone's time zone, unaffected by daylight saving changes. */
function getDayNumber(date: Date): number {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

/** "Today", "Yesterday", "4 Jan", or "4 Jan 2025" in another year. */
export function formatRelativeDate(
  timestamp: string,
  languageTag: string,
  now = new Date(),
): string {
  const date = new Date(timestamp);
  const ageDays = getDayNumber(now) - getDayNumber(date);
  if (ageDays === 0) return 'Today';
  if (ageDays === 1) return 'Yesterday';
  return getDateFormat(languageTag, date.getFullYear() !== now.getFullYear()).format(date);
}
