import type { Project } from '../model/project';
import { createProjectCopy } from '../model/projectCopy';
import { listFilePaths, mapFilePaths, type ProjectDocument } from '../model/projectDocument';
import { createImagePath, getFileExtension, type FileStore } from '../services/fileStore';
import type { EntityDatabase } from './entityDatabase';
import { discardFiles } from './fileCleanup';
import { assertDataFitsInBackup } from './projectCapacity';
import { computeProjectChanges } from './projectChanges';
import { readProjectSummary, type ProjectSummary } from './projectQueries';
import type { ProjectTransform } from './projectSession';
import type { SessionRegistry } from './sessionRegistry';

export interface ProjectRepository {
  /** Sorted by last update, newest first. */
  listProjects(): Promise<Project[]>;
  /** Includes the unsaved edits of an open project. */
  loadProject(projectId: string): Promise<ProjectDocument>;
  loadProjectSummary(projectId: string): Promise<ProjectSummary>;
  /** The files of `document` must exist already; they are deleted if the write fails. */
  createProject(document: ProjectDocument): Promise<void>;
  editProject(projectId: string, transform: ProjectTransform): Promise<void>;
  duplicateProject(projectId: string): Promise<Project>;
  deleteProject(projectId: string): Promise<void>;
}

/** A missing source file gets a new path too, so that the copy shows it as missing as well. */
async function copyProjectFiles(document: ProjectDocument, fileStore: FileStore) {
  const copyPaths = new Map(
    listFilePaths(document.plans).map((path) => [path, createImagePath(getFileExtension(path))]),
  );
  try {
    for (const [path, copyPath] of copyPaths) {
      if ((await fileStore.getSizeBytes(path)) !== null) await fileStore.copyFile(path, copyPath);
    }
  } catch (error) {
    await discardFiles(fileStore, [...copyPaths.values()]);
    throw error;
  }
  return mapFilePaths(document, (path) => copyPaths.get(path));
}

export function createProjectRepository(
  database: EntityDatabase,
  fileStore: FileStore,
  sessions: SessionRegistry,
): ProjectRepository {
  async function listProjects() {
    const projects = await database.readEntities('projects');
    return projects
      .map((project) => ({ project, updatedAtMs: Date.parse(project.updatedAt) }))
      .sort((first, second) => second.updatedAtMs - first.updatedAtMs)
      .map(({ project }) => project);
  }

  function loadProject(projectId: string) {
    return sessions.runWithSession(projectId, async (session) => session.getDocument());
  }

  async function createProject(document: ProjectDocument) {
    try {
      assertDataFitsInBackup(document);
      await database.writeChanges(computeProjectChanges(null, document));
    } catch (error) {
      await discardFiles(fileStore, listFilePaths(document.plans));
      throw error;
    }
  }

  async function duplicateProject(projectId: string) {
    const existingNames = (await listProjects()).map(({ name }) => name);
    const copy = createProjectCopy(await loadProject(projectId), existingNames);
    await createProject(await copyProjectFiles(copy, fileStore));
    return copy.project;
  }

  async function deleteProject(projectId: string) {
    await sessions.runWithSession(projectId, (session) => session.deleteProject());
    sessions.removeSession(projectId);
  }

  return {
    listProjects,
    loadProject,
    createProject,
    duplicateProject,
    deleteProject,
    loadProjectSummary: (projectId) => readProjectSummary(database, projectId),
    editProject: (projectId, transform) =>
      sessions.runWithSession(projectId, (session) => session.commit(transform)),
  };
}
