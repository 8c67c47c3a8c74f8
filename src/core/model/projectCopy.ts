import { createId } from './createId';
import { LIMITS } from './limits';
import type { ProjectDocument } from './projectDocument';
import { reassignIds } from './reassignIds';

/** "Shop (copy)", then "Shop (copy 2)", and so on, within the length limit for names. */
function createCopyName(name: string, existingNames: readonly string[]): string {
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? ' (copy)' : ` (copy ${copyNumber})`;
    const copyName = name.slice(0, LIMITS.nameLength - suffix.length) + suffix;
    if (!existingNames.includes(copyName)) return copyName;
  }
}

/** A new project with the content of `document`. It still references the same files. */
export function createProjectCopy(
  document: ProjectDocument,
  existingNames: readonly string[],
): ProjectDocument {
  const copy = reassignIds(document, createId());
  const name = createCopyName(document.project.name, existingNames);
  const updatedAt = new Date().toISOString();
  return { ...copy, project: { ...copy.project, name, updatedAt, lastExportedAt: undefined } };
}
