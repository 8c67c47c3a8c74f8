import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { discardFiles } from '../../core/database/fileCleanup';
import { isPdfFile } from '../../core/services/pdfSignature';
import type { PickedFile } from '../../core/services/services';
import { useServices } from '../../core/services/useServices';
import { useOverlayStore } from '../../core/ui/overlay/overlayStore';
import { useDialogs } from '../../core/ui/useDialogs';
import { useToast } from '../../core/ui/useToast';
import { useBackupImport } from '../../features/backup/useBackupImport';
import { ProjectPickerSheet } from '../../features/projects/ProjectPickerSheet';

/** A PDF that another app opens becomes a plan; any other file is treated as a backup. */
export function IncomingFileHandler() {
  const navigation = useNavigation();
  const { incomingFiles, fileStore } = useServices();
  const dialogs = useDialogs();
  const showToast = useToast();
  const hasOpenSheet = useStore(useOverlayStore(), ({ sheets }) => sheets.length > 0);
  const [pendingFile, setPendingFile] = useState<PickedFile>();
  const [pdfFile, setPdfFile] = useState<PickedFile>();

  const openProject = (projectId: string) =>
    navigation.dispatch(StackActions.push('ProjectOverview', { projectId }));
  const { importBackupFile } = useBackupImport(openProject);

  const showFailure = useEffectEvent((error: unknown) =>
    dialogs.showError('Could not open the file', error),
  );

  const receiveFile = useEffectEvent((file: PickedFile) => {
    setPendingFile(file);
    if (hasOpenSheet) showToast({ message: `Finish here to open “${file.name}”` });
  });

  const openFile = useEffectEvent(async (file: PickedFile) => {
    setPendingFile(undefined);
    if (await isPdfFile(fileStore, file.path)) setPdfFile(file);
    else importBackupFile(file);
  });

  useEffect(() => incomingFiles.subscribe(receiveFile, showFailure), [incomingFiles]);

  // An open sheet would cover the next screen, and iOS cannot present a second one beside it.
  useEffect(() => {
    if (pendingFile && !hasOpenSheet) openFile(pendingFile).catch(showFailure);
  }, [pendingFile, hasOpenSheet]);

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
