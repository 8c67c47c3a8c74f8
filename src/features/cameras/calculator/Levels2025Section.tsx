import { StyleSheet, View } from 'react-native';
import { Disclosure } from '../../../core/ui/Disclosure';
import { Text } from '../../../core/ui/Text';
import { STANDARD_2025_NAME } from '../../optics/levels2025';
import type { CameraFormState } from '../form/useCameraForm';
import { createResultColumns, LEVEL_2025_ROWS } from '../results/resultRows';
import { ResultsTable } from '../results/ResultsTable';

export function Levels2025Section({ form }: { form: CameraFormState }) {
  return (
    <Disclosure
      title={`${STANDARD_2025_NAME} levels`}
      summary="The seven levels of the newer edition"
    >
      <View style={styles.edgeToEdge}>
        <ResultsTable
          rows={LEVEL_2025_ROWS}
          columns={createResultColumns(form.camera, form.hasValidOptics)}
        />
      </View>
      <Text variant="caption" color="textMuted">
        These densities come from manufacturers’ summaries of the standard. Plans and reports use
        the four DORI levels.
      </Text>
    </Disclosure>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -14, marginTop: -14 } });
