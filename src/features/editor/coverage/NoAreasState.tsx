import { Button } from '../../../core/ui/Button';
import { EmptyState } from '../../../core/ui/EmptyState';
import { SquareDashedIcon } from '../../../core/ui/icons';
import { formatCount } from '../../../core/units/formatCount';
import { getCoverageScene } from '../../coverage/coverageCache';
import { getEnclosedSpaces } from '../../coverage/rooms/roomOutline';
import { setAreaMode } from '../areas/areaCommands';
import { createAreas } from '../areas/createAreas';
import { addEntities } from '../document/edits';
import { isEditable } from '../document/entities';
import { useEditor, useEditorState } from '../store/useEditor';
import { useTargetHeightM } from './useCoverage';

/** Fill gaps on a plan without areas. Rooms that the walls enclose can become areas at once. */
export function NoAreasState() {
  const editor = useEditor();
  const document = useEditorState((state) => state.document);
  const scene = getCoverageScene(document, useTargetHeightM());
  const rooms = scene ? [...getEnclosedSpaces(scene).rooms].reverse() : [];
  const canAddAreas = isEditable(document.plan, 'areas');

  return (
    <EmptyState
      icon={SquareDashedIcon}
      title="What needs covering?"
      message={
        canAddAreas
          ? 'Mark the areas that matter, and Sightcone finds the camera positions.'
          : 'Show and unlock Areas in Layers, then mark the ones that matter.'
      }
    >
      {canAddAreas && rooms.length > 0 && (
        <Button
          label={
            rooms.length === 1 ? 'Use the room' : `Use the ${formatCount(rooms.length, 'room')}`
          }
          onPress={() =>
            editor.commitEdit((current) =>
              addEntities(current, { areas: createAreas(rooms, current) }),
            )
          }
        />
      )}
      {canAddAreas && (
        <Button
          label="Draw an area"
          variant={rooms.length > 0 ? 'secondary' : 'primary'}
          onPress={() => setAreaMode(editor, 'draw')}
        />
      )}
    </EmptyState>
  );
}
