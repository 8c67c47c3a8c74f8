import type { CustomLine } from '../../../core/model/pricing';
import { useToast } from '../../../core/ui/useToast';
import { CustomLineSheet } from './CustomLineSheet';
import { deleteCustomLine, saveCustomLine } from './pricingEdits';
import { useMaterials } from './useMaterials';

interface CustomLineEditorProps {
  /** Undefined for a new line. */
  lineId: string | undefined;
  onClose: () => void;
}

/** Adds, edits or deletes one of the user's own lines in the open project. */
export function CustomLineEditor({ lineId, onClose }: CustomLineEditorProps) {
  const { bill, customLines, updatePricing } = useMaterials();
  const showToast = useToast();

  function saveLine(line: CustomLine) {
    updatePricing((pricing) => saveCustomLine(pricing, line));
    onClose();
  }

  function deleteLine(line: CustomLine) {
    updatePricing((pricing) => deleteCustomLine(pricing, line.id));
    onClose();
    showToast({
      message: `Deleted ${line.description}`,
      action: {
        label: 'Undo',
        onPress: () => updatePricing((pricing) => saveCustomLine(pricing, line)),
      },
    });
  }

  return (
    <CustomLineSheet
      line={customLines.find(({ id }) => id === lineId)}
      currencyCode={bill.currencyCode}
      onSave={saveLine}
      onDelete={deleteLine}
      onClose={onClose}
    />
  );
}
