import { z } from 'zod';
import { cameraSpecificationFields, type CameraSpecification } from '../../../core/model/camera';
import { doriLevelSchema } from '../../../core/model/fields';
import { FACE_HEIGHT_M } from '../../../core/model/project';
import { Banner } from '../../../core/ui/Banner';
import { Button } from '../../../core/ui/Button';
import { FieldRow } from '../../../core/ui/FieldRow';
import { FormChipGroup, FormLengthField } from '../../../core/ui/form/FormFields';
import { useSchemaForm, useValidValues } from '../../../core/ui/form/useSchemaForm';
import { Sheet } from '../../../core/ui/Sheet';
import { METRES_PER_FOOT } from '../../../core/units/length';
import { useFormatter } from '../../../core/units/useFormatter';
import { formatMegapixels } from '../../optics/cameraSummary';
import { DORI_LEVEL_OPTIONS, DORI_LEVELS } from '../../optics/doriLevels';
import { computeFaceAngleDeg, rateFaceAngle } from '../../optics/faceAngle';
import { computeLensSizing } from '../../optics/lensSizing';
import type { CameraEdit } from '../cameraEdit';
import { describeFaceAngle } from '../sideView/personText';
import { describeTargetPlane } from '../sideView/targetPlane';
import { createTemplateEdit } from '../templates/templateEdit';
import { createLensEdit } from './sizingEdit';
import { SizingResults } from './SizingResults';
import { TemplateMatchList } from './TemplateMatchList';

const sizingSchema = z.object({
  forwardM: z.number().positive().max(2000),
  mountHeightM: cameraSpecificationFields.shape.mountHeightM,
  level: doriLevelSchema,
});

const INITIAL_DISTANCES_M = { metric: 10, imperial: 30 * METRES_PER_FOOT };

interface LensSizingSheetProps {
  camera: CameraSpecification;
  targetHeightM: number;
  onApply: (edit: CameraEdit) => void;
  onClose: () => void;
}

export function LensSizingSheet({ camera, targetHeightM, onApply, onClose }: LensSizingSheetProps) {
  const formatter = useFormatter();
  const form = useSchemaForm({
    schema: sizingSchema,
    defaultValues: {
      forwardM: INITIAL_DISTANCES_M[formatter.units],
      mountHeightM: camera.mountHeightM,
      level: 'I',
    },
  });
  const values = useValidValues(form);
  const result = values && sizeLens(camera, targetHeightM, values);
  const lensEdit = result?.lensEdit;

  return (
    <Sheet
      title="Size a lens"
      subtitle={[
        formatMegapixels(camera, formatter),
        `${formatter.formatCompactNumber(camera.sensorWidthMm, 2)} mm sensor`,
        describeTargetPlane(targetHeightM, formatter),
      ].join(' · ')}
      isFullHeight
      onClose={onClose}
      pinned={<SizingResults sizing={result?.sizing} />}
      footer={
        <Button
          label={
            lensEdit
              ? `Use ${formatter.formatCompactNumber(lensEdit.fMm, 2)} mm on this camera`
              : 'Use on this camera'
          }
          grow
          disabled={!lensEdit}
          onPress={() => onApply({ ...lensEdit, ...result?.mountingEdit })}
        />
      }
    >
      <FieldRow>
        <FormLengthField form={form} name="forwardM" label="Distance to target" />
        <FormLengthField form={form} name="mountHeightM" label="Camera height" />
      </FieldRow>
      <FormChipGroup
        form={form}
        name="level"
        label="Level"
        isGrid
        hint={values && DORI_LEVELS[values.level].meaning}
        options={DORI_LEVEL_OPTIONS}
      />
      {result && !lensEdit && (
        <Banner message="No lens is long enough at this resolution. Move closer or choose more megapixels." />
      )}
      {result && rateFaceAngle(result.faceAngleDeg) === 'steep' && (
        <Banner message={`${describeFaceAngle(result.faceAngleDeg, formatter)}.`} />
      )}
      {result && (
        <TemplateMatchList
          {...result.requirement}
          onSelect={(specification) =>
            onApply({ ...createTemplateEdit(specification), ...result.mountingEdit })
          }
        />
      )}
    </Sheet>
  );
}

function sizeLens(
  camera: CameraSpecification,
  targetHeightM: number,
  { forwardM, mountHeightM, level }: z.infer<typeof sizingSchema>,
) {
  const { densityPxPerM } = DORI_LEVELS[level];
  const sizing = computeLensSizing(camera, {
    forwardM,
    heightDifferenceM: mountHeightM - targetHeightM,
    densityPxPerM,
  });
  const requirement = { lineOfSightM: sizing.lineOfSightM, densityPxPerM };
  return {
    sizing,
    requirement,
    faceAngleDeg: computeFaceAngleDeg(mountHeightM - FACE_HEIGHT_M, forwardM),
    lensEdit: createLensEdit(camera, requirement),
    mountingEdit: { mountHeightM, tiltDeg: Math.round(sizing.tiltDeg * 10) / 10 },
  };
}
