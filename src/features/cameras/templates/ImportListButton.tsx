import type { PickedFile } from '../../../core/services/services';
import { useServices } from '../../../core/services/useServices';
import { Button } from '../../../core/ui/Button';
import { FileSpreadsheetIcon } from '../../../core/ui/icons';
import { useDialogs } from '../../../core/ui/useDialogs';

export function ImportListButton({ onPicked }: { onPicked: (file: PickedFile) => void }) {
  const { documentPicker } = useServices();
  const dialogs = useDialogs();

  async function pickList() {
    try {
      const result = await documentPicker.pickDocument('cameraList');
      if (result.status === 'picked') onPicked(result.file);
    } catch (error) {
      void dialogs.showError('File not opened', error);
    }
  }

  return (
    <Button label="Import CSV" icon={FileSpreadsheetIcon} variant="secondary" onPress={pickList} />
  );
}
