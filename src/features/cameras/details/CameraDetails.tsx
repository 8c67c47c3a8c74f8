import type { ReactNode } from 'react';
import { cameraSchema, type Camera } from '../../../core/model/camera';
import { Disclosure } from '../../../core/ui/Disclosure';
import { formatCount } from '../../../core/units/formatCount';
import { joinParts } from '../../../core/units/joinParts';
import type { CameraEdit } from '../cameraEdit';
import { CameraForm } from '../form/CameraForm';
import { CameraTextField } from '../form/CameraTextField';
import { useCameraForm } from '../form/useCameraForm';
import { SaveTemplateButton } from '../templates/SaveTemplateButton';
import { NameFields } from './NameFields';
import { SitePhotos } from './SitePhotos';

interface CameraDetailsProps {
  camera: Camera;
  targetHeightM: number;
  /** Called for each valid change. Apply it with `applyCameraEdit`. */
  onEdit: (edit: CameraEdit) => void;
  /** Must reject when the new list could not be stored. */
  onPhotosChange: (photoUris: string[]) => Promise<void>;
  /** Further sections, shown after the inputs. */
  children?: ReactNode;
}

/** Fills its parent and scrolls. Give it the camera's id as `key`. */
export function CameraDetails({
  camera,
  targetHeightM,
  onEdit,
  onPhotosChange,
  children,
}: CameraDetailsProps) {
  const form = useCameraForm(camera, onEdit);
  const { note, photoUris = [] } = camera;
  const summary = joinParts(
    note && 'A note',
    photoUris.length > 0 && formatCount(photoUris.length, 'photo'),
  );

  return (
    <CameraForm form={form} planHeightM={targetHeightM} header={<NameFields form={form} />}>
      <Disclosure title="Note and site photos" summary={summary || 'For whoever installs it'}>
        <CameraTextField
          label="Note"
          placeholder="Bracket, access, drilling"
          multiline
          value={note}
          schema={cameraSchema.shape.note}
          onChange={(value) => onEdit({ note: value })}
        />
        <SitePhotos photoUris={photoUris} onChange={onPhotosChange} />
      </Disclosure>
      <SaveTemplateButton form={form} />
      {children}
    </CameraForm>
  );
}
