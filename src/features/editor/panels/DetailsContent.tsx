import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useProjectSession } from '../../../core/database/useProjectSession';
import type { Camera } from '../../../core/model/camera';
import { formatCameraTitle } from '../../../core/model/cameraTitle';
import { updatePlanDocument } from '../../../core/model/projectDocument';
import { Card } from '../../../core/ui/Card';
import { FormScrollView } from '../../../core/ui/FormScrollView';
import { createThemedStyles } from '../../../core/ui/theme';
import { spacing } from '../../../core/ui/tokens';
import { formatCount } from '../../../core/units/formatCount';
import { HEAD_END_KIND_NAMES } from '../../cabling/headEnds';
import { RouteDetailsForm } from '../../cabling/RouteDetailsForm';
import { RouteSummary } from '../../cabling/RouteSummary';
import { CameraDetails } from '../../cameras/details/CameraDetails';
import { SelectionDetails } from '../../cameras/details/SelectionDetails';
import { HeadEndDetailsForm } from '../../equipment/HeadEndDetailsForm';
import { HeadEndSummary } from '../../equipment/HeadEndSummary';
import { updateEntity } from '../document/edits';
import { findSoleEntity } from '../document/entities';
import { editHeadEnd, editRoute, editCameras, listSelectedCameras } from '../store/commands';
import type { EditorState } from '../store/editorState';
import { useEditor, useEditorState } from '../store/useEditor';

export function getDetailsTitle(state: EditorState): string {
  const entry = findSoleEntity(state.document, state.selection);
  switch (entry?.collectionName) {
    case 'cameras':
      return formatCameraTitle(entry.entity);
    case 'routes':
      return 'Cable details';
    case 'headEnds':
      return `${HEAD_END_KIND_NAMES[entry.entity.kind]} details`;
    default:
      return `Edit ${formatCount(listSelectedCameras(state).length, 'camera')}`;
  }
}

/** Keeps the result in view above the scrolling form. */
function FormWithSummary({ summary, children }: { summary: ReactNode; children: ReactNode }) {
  const styles = useStyles();
  return (
    <>
      <View style={styles.summary}>{summary}</View>
      <FormScrollView sideMargin={spacing.lg}>
        <Card>{children}</Card>
      </FormScrollView>
    </>
  );
}

function DetailsForm() {
  const editor = useEditor();
  const session = useProjectSession();
  const project = useEditorState((state) => state.project);
  const document = useEditorState((state) => state.document);
  const selection = useEditorState((state) => state.selection);
  const entry = findSoleEntity(document, selection);

  /** Photos are files, so they are written at once and are not part of the history. */
  const savePhotos = (camera: Camera, photoUris: Camera['photoUris']) =>
    session.commit((current) =>
      updatePlanDocument(current, camera.planId, (planDocument) =>
        updateEntity(planDocument, 'cameras', camera.id, { photoUris }),
      ),
    );

  switch (entry?.collectionName) {
    case 'cameras':
      return (
        <CameraDetails
          key={entry.entity.id}
          camera={entry.entity}
          targetHeightM={project.project.targetHeightM}
          onEdit={(edit) => editCameras(editor, selection, edit)}
          onPhotosChange={(photoUris) => savePhotos(entry.entity, photoUris)}
        />
      );
    case 'routes':
      return (
        <FormWithSummary
          key={entry.entity.id}
          summary={<RouteSummary document={project} route={entry.entity} />}
        >
          <RouteDetailsForm
            document={project}
            route={entry.entity}
            onChange={(patch) => editRoute(editor, entry.entity.id, patch)}
          />
        </FormWithSummary>
      );
    case 'headEnds':
      return (
        <FormWithSummary
          key={entry.entity.id}
          summary={<HeadEndSummary document={project} headEnd={entry.entity} />}
        >
          <HeadEndDetailsForm
            document={project}
            headEnd={entry.entity}
            onChange={(patch) => editHeadEnd(editor, entry.entity.id, patch)}
          />
        </FormWithSummary>
      );
    default:
      return (
        <SelectionDetails
          key={[...selection].join()}
          cameras={listSelectedCameras({ document, selection })}
          onEdit={(edit) => editCameras(editor, selection, edit)}
        />
      );
  }
}

/** The form for the selection. It fills its parent and scrolls. */
export function DetailsContent() {
  const styles = useStyles();
  return (
    <View style={styles.content}>
      <DetailsForm />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flex: 1 },
  summary: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    backgroundColor: colors.surface,
  },
}));
