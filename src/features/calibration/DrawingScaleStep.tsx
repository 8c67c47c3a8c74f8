import type { ReactNode } from 'react';
import { Canvas } from '../../core/canvas/Canvas';
import { CanvasLayer } from '../../core/canvas/CanvasLayer';
import { CanvasScreen } from '../../core/canvas/CanvasScreen';
import { PlanBackground } from '../../core/canvas/PlanBackground';
import { ScaleBar } from '../../core/canvas/ScaleBar';
import type { Plan } from '../../core/model/plan';
import { Button } from '../../core/ui/Button';
import { ChipGroup } from '../../core/ui/Chip';
import { NumberField } from '../../core/ui/NumberField';
import type { ScreenHeaderProps } from '../../core/ui/ScreenHeader';
import { Text } from '../../core/ui/Text';
import { useFormatter } from '../../core/units/useFormatter';
import { DimensionLine } from './DimensionLine';
import { computeDrawingPxPerMetre, denominatorSchema, listDrawingScales } from './drawingScale';
import { PlanSizeCaption } from './PlanSizeCaption';

const customDenominatorSchema = denominatorSchema.optional();

export interface DrawingScaleChoice {
  readonly denominator?: number;
  readonly isCustom?: boolean;
}

interface DrawingScaleStepProps {
  readonly plan: Plan & { readonly paperWidthM: number };
  readonly header: ScreenHeaderProps;
  readonly methodControl: ReactNode;
  readonly choice: DrawingScaleChoice;
  readonly otherPlansControl: ReactNode;
  readonly onChange: (change: DrawingScaleChoice) => void;
  readonly onCheck: () => void;
  readonly onSubmit: () => void;
}

export function DrawingScaleStep({
  plan,
  header,
  methodControl,
  choice: { denominator, isCustom },
  otherPlansControl,
  onChange,
  onCheck,
  onSubmit,
}: DrawingScaleStepProps) {
  const formatter = useFormatter();
  const pxPerMetre =
    denominator === undefined ? undefined : computeDrawingPxPerMetre(plan, denominator);
  const options = [
    ...listDrawingScales(formatter.units).map(({ label, denominator: value }) => ({
      label,
      value,
    })),
    { label: 'Custom', value: 'custom' as const },
  ];
  const chooseScale = (value: number | 'custom') =>
    onChange(value === 'custom' ? { isCustom: true } : { isCustom: false, denominator: value });

  return (
    <CanvasScreen
      {...header}
      canvas={
        <Canvas
          contentSize={{ width: plan.widthPx, height: plan.heightPx }}
          accessibilityLabel="Plan"
        >
          <PlanBackground plan={plan} />
          {pxPerMetre !== undefined && (
            <>
              <CanvasLayer>
                <DimensionLine
                  line={{ start: { x: 0, y: 0 }, end: { x: plan.widthPx, y: 0 } }}
                  caption={formatter.formatLength(plan.widthPx / pxPerMetre)}
                  endGapDp={0}
                />
              </CanvasLayer>
              <ScaleBar pxPerMetre={pxPerMetre} />
            </>
          )}
        </Canvas>
      }
      footer={
        <>
          <Button
            variant="secondary"
            label="Check a length"
            disabled={!pxPerMetre}
            onPress={onCheck}
          />
          <Button grow label="Set scale" disabled={!pxPerMetre} onPress={onSubmit} />
        </>
      }
    >
      {methodControl}
      <ChipGroup<number | 'custom'>
        label="Scale printed on the drawing"
        options={options}
        value={isCustom ? 'custom' : denominator}
        onChange={chooseScale}
      />
      {isCustom && (
        <NumberField
          autoFocus
          label="Scale, 1 to"
          hint={`For 1:75 enter 75. For 1" = 10' enter 120.`}
          schema={customDenominatorSchema}
          value={denominator}
          onChange={(value) => onChange({ denominator: value })}
          onInvalid={() => onChange({ denominator: undefined })}
        />
      )}
      {pxPerMetre === undefined ? (
        <Text color="textMuted">Look in the title block or under the drawing’s name.</Text>
      ) : (
        <PlanSizeCaption plan={plan} horizontal={pxPerMetre} />
      )}
      {otherPlansControl}
    </CanvasScreen>
  );
}
