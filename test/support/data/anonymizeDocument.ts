import type { ProjectDocument } from '../../../src/core/model/projectDocument';

/** Replaces ids and file paths by their order of appearance, so that copies compare as equal. */
export function anonymizeDocument({ project, plans, reportOptions, pricing }: ProjectDocument) {
  const aliases = new Map<string, string>();
  const getAlias = (id: string) => {
    if (!aliases.has(id)) aliases.set(id, `#${aliases.size}`);
    return aliases.get(id);
  };
  const json = JSON.stringify({ project, plans, reportOptions, pricing }, (key, value) => {
    if (key === 'photoUris') return value?.map(getAlias);
    if (/^id$|(project|plan|camera|headEnd)Id$|^imageUri$/i.test(key))
      return value && getAlias(value);
    const isRecord = value !== null && typeof value === 'object' && !Array.isArray(value);
    return isRecord ? Object.fromEntries(Object.entries(value).sort(compareKeys)) : value;
  });
  return JSON.parse(json);
}

function compareKeys([first]: [string, unknown], [second]: [string, unknown]): number {
  return first < second ? -1 : 1;
}
