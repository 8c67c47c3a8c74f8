import { useProjectDocument, useProjectSession } from '../../../core/database/useProjectSession';
import { updateProject } from '../projectEdits';
import { ProjectDetailsSheet } from '../ProjectDetailsSheet';

export function EditProjectSheet(props: { initialFocus?: 'notes'; onClose: () => void }) {
  const session = useProjectSession();
  const project = useProjectDocument((document) => document.project);
  return (
    <ProjectDetailsSheet
      {...props}
      details={project}
      onSave={(details) => session.commit((document) => updateProject(document, details))}
    />
  );
}
