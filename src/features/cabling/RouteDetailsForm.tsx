import { cableRouteSchema, type CableRoute } from '../../core/model/cableRoute';
import { findPlanDocument, type ProjectDocument } from '../../core/model/projectDocument';
import { ListCard } from '../../core/ui/Card';
import { CctvIcon } from '../../core/ui/icons';
import { LengthField } from '../../core/ui/LengthField';
import { Stack } from '../../core/ui/Stack';
import { sortNaturally } from '../../core/units/naturalOrder';
import { useFormatter } from '../../core/units/useFormatter';
import { AllowanceFields } from './AllowanceFields';
import { DevicePickerRow } from './DevicePickerRow';
import { HeadEndPickerRow } from './HeadEndPickerRow';
import { computeDrawnLengthM } from './routeLength';

interface RouteDetailsFormProps {
  document: Pick<ProjectDocument, 'plans'>;
  route: CableRoute;
  /** Receives only the edited fields, and only valid values. */
  onChange: (patch: Partial<CableRoute>) => void;
}

/** The inputs of a route. `RouteSummary` shows their result. */
export function RouteDetailsForm({ document, route, onChange }: RouteDetailsFormProps) {
  const formatter = useFormatter();
  const planDocument = findPlanDocument(document, route.planId);
  const cameras = planDocument?.cameras ?? [];
  const drawnLengthM = computeDrawnLengthM(route, planDocument?.plan.pxPerMetre);

  return (
    <Stack>
      <AllowanceFields allowances={route} onChange={onChange} />
      <LengthField
        label="Measured length"
        placeholder="Optional"
        hint={
          drawnLengthM === undefined
            ? 'The horizontal length, since this plan is not calibrated'
            : `Replaces the drawn ${formatter.formatLength(drawnLengthM)}`
        }
        schema={cableRouteSchema.shape.measuredLengthM}
        value={route.measuredLengthM}
        onChange={(measuredLengthM) => onChange({ measuredLengthM })}
      />
      <ListCard>
        {!route.sourceHeadEndId && (
          <DevicePickerRow
            label="Camera"
            icon={CctvIcon}
            selected={cameras.find(({ id }) => id === route.cameraId)}
            listDevices={() => sortNaturally(cameras, ({ label }) => label)}
            emptyText="Place a camera on this plan to connect it"
            describeDevice={({ purpose, model }) => purpose || model}
            onChange={(camera) => onChange({ cameraId: camera?.id ?? null })}
          />
        )}
        <HeadEndPickerRow
          document={document}
          label="Head-end"
          selectedId={route.headEndId}
          sourceHeadEndId={route.sourceHeadEndId}
          onChange={(headEnd) => onChange({ headEndId: headEnd?.id ?? null })}
        />
      </ListCard>
    </Stack>
  );
}
