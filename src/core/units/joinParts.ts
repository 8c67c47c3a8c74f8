/** Joins the parts that are present with a middle dot. */
export function joinParts(...parts: readonly (string | false | 0 | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
