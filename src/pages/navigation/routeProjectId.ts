export function getProjectId({ params }: { params?: object }): string | undefined {
  return params && 'projectId' in params ? String(params.projectId) : undefined;
}
