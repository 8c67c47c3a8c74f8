import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FACE_HEIGHT_M } from '../../core/model/project';
import { Disclosure } from '../../core/ui/Disclosure';
import { Text } from '../../core/ui/Text';
import { usePageMargin } from '../../core/ui/useContentStyle';
import { STANDARD_2025_NAME } from '../optics/levels2025';
import { applyCameraEdit } from './cameraEdit';
import { CameraForm } from './form/CameraForm';
import { useCameraForm } from './form/useCameraForm';
import { createResultColumns, LEVEL_2025_ROWS } from './results/resultRows';
import { ResultsTable } from './results/ResultsTable';
import { DEFAULT_SPECIFICATION } from './specification';
import { SaveTemplateButton } from './templates/SaveTemplateButton';

/** The camera form on a camera that belongs to no project. */
export function Calculator({ onEditPresets }: { onEditPresets: () => void }) {
  const [camera, setCamera] = useState(DEFAULT_SPECIFICATION);
  const form = useCameraForm(camera, (edit) =>
    setCamera((current) => applyCameraEdit(current, edit)),
  );

  return (
    <CameraForm
      form={form}
      targetHeightM={FACE_HEIGHT_M}
      sideMargin={usePageMargin()}
      onEditPresets={onEditPresets}
    >
      <Disclosure
        title={`${STANDARD_2025_NAME} levels`}
        summary="The seven levels of the newer edition"
      >
        <View style={styles.edgeToEdge}>
          <ResultsTable
            rows={LEVEL_2025_ROWS}
            columns={createResultColumns(camera, form.hasValidOptics)}
          />
        </View>
        <Text variant="caption" color="textMuted">
          These densities come from manufacturers’ summaries of the standard. Plans and reports use
          the four DORI levels.
        </Text>
      </Disclosure>
      <SaveTemplateButton form={form} />
    </CameraForm>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -14, marginTop: -14 } });
