import { useState } from 'react';
import { useRepositories } from '../../../core/database/useRepositories';
import { Button } from '../../../core/ui/Button';
import { DownloadIcon } from '../../../core/ui/icons';
import { useDialogs } from '../../../core/ui/useDialogs';
import { useToast } from '../../../core/ui/useToast';
import { useFormatter } from '../../../core/units/useFormatter';
import { formatCameraCount } from '../templates/cameraCountText';
import type { TemplateDraft } from './importPlan';
import { saveImport } from './saveImport';

interface ImportButtonProps {
  fileName: string;
  drafts: readonly TemplateDraft[];
  onImported: () => void;
}

export function ImportButton({ fileName, drafts, onImported }: ImportButtonProps) {
  const repositories = useRepositories();
  const dialogs = useDialogs();
  const showToast = useToast();
  const formatter = useFormatter();
  const [isSaving, setIsSaving] = useState(false);
  const countText = formatCameraCount(drafts.length, formatter);

  async function importDrafts() {
    setIsSaving(true);
    try {
      await dialogs.runWithProgress(
        { title: `Importing ${countText}`, isCancellable: false },
        (options) => saveImport(repositories, fileName, drafts, options),
      );
      showToast({ message: `Added ${countText} to My cameras` });
      onImported();
    } catch (error) {
      setIsSaving(false);
      await dialogs.showError('Nothing was imported', error);
    }
  }

  return (
    <Button
      grow
      icon={DownloadIcon}
      label={drafts.length > 0 ? `Import ${countText}` : 'Import'}
      disabled={drafts.length === 0}
      isBusy={isSaving}
      onPress={() => void importDrafts()}
    />
  );
}
