import { cameraSchema } from '../../../core/model/camera';
import { FieldRow } from '../../../core/ui/FieldRow';
import { CameraTextField } from '../form/CameraTextField';
import { memoizeSection } from '../form/formSection';

export const NameFields = memoizeSection(['label', 'purpose'], function NameFields({ form }) {
  return (
    <FieldRow>
      <CameraTextField
        label="Label"
        value={form.camera.label}
        schema={cameraSchema.shape.label}
        autoCorrect={false}
        onChange={(label) => form.applyEdit({ label })}
      />
      <CameraTextField
        label="Purpose"
        placeholder="Front door"
        value={form.camera.purpose}
        schema={cameraSchema.shape.purpose}
        onChange={(purpose) => form.applyEdit({ purpose })}
      />
    </FieldRow>
  );
});
