import { dirname, relative, resolve, sep } from 'node:path';

const DEVICE_DIRECTORY = 'src/core/services/device/';

/** An ESLint rule that keeps imports in src/ running one way: pages, then features, then core. */
export function createBoundaryRule(featureTiers) {
  const layers = [
    ['src/core/'],
    ...featureTiers.map((features) => features.map((feature) => `src/features/${feature}/`)),
    ['src/pages/'],
    ['src/App'],
  ];
  const modules = layers.flatMap((prefixes, rank) => prefixes.map((prefix) => ({ prefix, rank })));
  const findModule = (path) => modules.find(({ prefix }) => path.startsWith(prefix));

  function findViolation(importerPath, importedPath) {
    if (importedPath.startsWith('assets/')) return undefined;
    if (importedPath.startsWith(DEVICE_DIRECTORY) && !importerPath.startsWith(DEVICE_DIRECTORY)) {
      return 'Only index.js imports a phone adapter. Use useServices().';
    }
    const importer = findModule(importerPath);
    const imported = findModule(importedPath);
    if (!importer) return `${importerPath} is outside core, pages and the known features.`;
    if (imported && (imported === importer || imported.rank < importer.rank)) return undefined;
    return `${importer.prefix} must not import ${importedPath}.`;
  }

  return {
    meta: { type: 'problem', schema: [] },
    create(context) {
      const getProjectPath = (path) => relative(context.cwd, path).replaceAll(sep, '/');
      const checkSource = ({ source }) => {
        if (!source?.value?.startsWith('.')) return;
        const message = findViolation(
          getProjectPath(context.filename),
          getProjectPath(resolve(dirname(context.filename), source.value)),
        );
        if (message) context.report({ node: source, message });
      };
      return {
        ImportDeclaration: checkSource,
        ImportExpression: checkSource,
        ExportNamedDeclaration: checkSource,
        ExportAllDeclaration: checkSource,
      };
    },
  };
}
