import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { discardFiles } from '../../core/database/fileCleanup';
import { readBinaryString } from '../../core/services/fileBytes';
import type { FileStore } from '../../core/services/fileStore';
import type { PickedFile } from '../../core/services/services';
import { useServices } from '../../core/services/useServices';
import { useDialogs } from '../../core/ui/useDialogs';
import { useBackupImport } from '../../features/backup/useBackupImport';
import { ProjectPickerSheet } from '../../features/projects/ProjectPickerSheet';

const PDF_HEADER_RANGE_BYTES = 1024;

async function isPdfFile(fileStore: FileStore, { path, sizeBytes }: PickedFile) {
  if (sizeBytes === 0) return false;
  const range = { offset: 0, length: Math.min(sizeBytes, PDF_HEADER_RANGE_BYTES) };
  const head = await readBinaryString(fileStore, path, range);
  return !head.startsWith('PK') && head.includes('%PDF-');
}

/** A PDF that another app opens becomes a plan; any other file is treated as a backup. */
export function IncomingFileHandler() {
  const navigation = useNavigation();
  const { incomingFiles, fileStore } = useServices();
  const dialogs = useDialogs();
  const [pdfFile, setPdfFile] = useState<PickedFile>();

  const openProject = (projectId: string) =>
    navigation.dispatch(StackActions.push('ProjectOverview', { projectId }));
  const { importBackupFile } = useBackupImport(openProject);

  const openFile = useEffectEvent(async (file: PickedFile) => {
    if (await isPdfFile(fileStore, file)) setPdfFile(file);
    else importBackupFile(file);
  });

  useEffect(() => {
    const showFailure = (error: unknown) => dialogs.showError('Could not open the file', error);
    return incomingFiles.subscribe((file) => void openFile(file).catch(showFailure), showFailure);
  }, [incomingFiles, dialogs]);

  if (!pdfFile) return null;
  return (
    <ProjectPickerSheet
      title="Add this plan to a project"
      subtitle={pdfFile.name}
      onPick={(projectId) => {
        setPdfFile(undefined);
        openProject(projectId);
        navigation.dispatch(StackActions.push('AddPlan', { projectId, file: pdfFile }));
      }}
      onClose={() => {
        setPdfFile(undefined);
        void discardFiles(fileStore, [pdfFile.path]);
      }}
    />
  );
}
