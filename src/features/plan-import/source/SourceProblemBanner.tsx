import { useServices } from '../../../core/services/useServices';
import { Banner } from '../../../core/ui/Banner';
import { Button } from '../../../core/ui/Button';
import { Stack } from '../../../core/ui/Stack';
import { useDialogs } from '../../../core/ui/useDialogs';
import type { SourceProblem } from './usePlanFile';

interface SourceProblemBannerProps {
  readonly problem: SourceProblem;
  readonly onChooseFile: () => void;
}

export function SourceProblemBanner({ problem, onChooseFile }: SourceProblemBannerProps) {
  const { photoSource } = useServices();
  const dialogs = useDialogs();

  if (problem.type === 'failed') {
    return <Banner tone="danger" title="Could not open that file" message={problem.message} />;
  }
  if (problem.type === 'unavailable') {
    return (
      <Banner
        title="No camera available"
        message="Choose a PDF, an image file or a photo from your library instead."
      />
    );
  }

  const openSettings = () =>
    photoSource
      .openPermissionSettings()
      .catch((error) => dialogs.showError('Could not open Settings', error));

  return (
    <Stack gap="sm">
      <Banner
        title="Camera access is off"
        message="Sightcone needs the camera to photograph a plan, and the photo stays on this phone. Allow it in Settings, or choose a file instead."
      />
      <Stack direction="row" gap="sm" wrap>
        <Button
          grow
          size="compact"
          variant="secondary"
          label="Open Settings"
          onPress={openSettings}
        />
        <Button grow size="compact" label="Choose a file" onPress={onChooseFile} />
      </Stack>
    </Stack>
  );
}
