import { collectIds } from '../../../core/collections/collectIds';
import type { CoverageArea } from '../../../core/model/coverageArea';
import { Button } from '../../../core/ui/Button';
import { IconButton } from '../../../core/ui/IconButton';
import { PencilIcon, TrashIcon } from '../../../core/ui/icons';
import { PanelHeader } from '../../../core/ui/PanelHeader';
import { ProgressBar } from '../../../core/ui/ProgressBar';
import { Stack } from '../../../core/ui/Stack';
import { useDialogs } from '../../../core/ui/useDialogs';
import { useFormatter } from '../../../core/units/useFormatter';
import { isAreaMet } from '../../coverage/areaCoverage';
import { DORI_LEVELS } from '../../optics/doriLevels';
import { formatPct } from '../coverage/coverageText';
import { useAreaResults } from '../coverage/useCoverage';
import { updateEntity } from '../document/edits';
import { useEditor } from '../store/useEditor';
import { openFillGaps } from './areaCommands';
import { LevelPicker } from './LevelPicker';

export function AreaPanel({ area }: { area: CoverageArea }) {
  const editor = useEditor();
  const dialogs = useDialogs();
  const { formatArea } = useFormatter();
  const result = useAreaResults().find((entry) => entry.area.id === area.id);
  const updateArea = (patch: Partial<CoverageArea>) =>
    editor.commitEdit((document) => updateEntity(document, 'areas', area.id, patch));

  async function renameArea() {
    const name = await dialogs.askText({
      title: 'Rename area',
      label: 'Name',
      initialValue: area.name,
    });
    if (name !== undefined && name !== area.name) updateArea({ name });
  }

  return (
    <Stack gap="sm">
      <PanelHeader
        title={area.name}
        subtitle={
          result
            ? `${formatPct(result.coveredFraction)} covered · ${formatArea(result.areaM2)}`
            : 'Calibrate the scale to see its coverage'
        }
        actions={
          <Stack direction="row" align="center" gap="xs">
            <IconButton
              icon={PencilIcon}
              accessibilityLabel="Rename"
              onPress={() => void renameArea()}
            />
            <IconButton
              icon={TrashIcon}
              accessibilityLabel="Delete"
              onPress={() => void editor.deleteEntities(collectIds([area]))}
            />
            {result && (
              <Button
                label="Fill gaps"
                size="compact"
                variant={isAreaMet(result) ? 'secondary' : 'primary'}
                onPress={() => openFillGaps(editor, collectIds([area]))}
              />
            )}
          </Stack>
        }
      />
      {result && (
        <ProgressBar
          fraction={result.coveredFraction}
          label={`Share at ${DORI_LEVELS[area.requiredLevel].name} or better`}
          color={isAreaMet(result) ? 'success' : 'warning'}
        />
      )}
      <LevelPicker
        value={area.requiredLevel}
        onChange={(requiredLevel) => updateArea({ requiredLevel })}
      />
    </Stack>
  );
}
