import { useRepositories } from '../../core/database/useRepositories';
import { createProjectDocument } from '../../core/model/projectDocument';
import { ProjectDetailsSheet, type ProjectDetails } from './ProjectDetailsSheet';

interface NewProjectSheetProps {
  onCreated: (projectId: string) => void;
  onClose: () => void;
}

export function NewProjectSheet({ onCreated, onClose }: NewProjectSheetProps) {
  const { projects } = useRepositories();

  async function createProject(details: ProjectDetails) {
    const document = createProjectDocument(details);
    await projects.createProject(document);
    onCreated(document.project.id);
  }

  return <ProjectDetailsSheet initialFocus="name" onSave={createProject} onClose={onClose} />;
}
