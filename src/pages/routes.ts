import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PickedFile } from '../core/services/services';

/** A route with a `projectId` is rendered inside that project's session. */
export type RouteParams = {
  Projects: undefined;
  Settings: undefined;
  Calculator: undefined;
  SensorPresets: undefined;
  CameraTemplates: undefined;
  CameraListImport: { file: PickedFile };

  ProjectOverview: { projectId: string };
  ProjectDefaults: { projectId: string };
  CameraList: { projectId: string };
  Cables: { projectId: string };
  Equipment: { projectId: string };
  Materials: { projectId: string };
  Report: { projectId: string };
  ReportPreview: { pdfPath: string; projectName: string };

  AddPlan: { projectId: string; file?: PickedFile };
  ReplacePlanImage: { projectId: string; planId: string };
  Calibration: { projectId: string; planId: string; isNewPlan?: boolean };
  /** `focusedEntityId` is selected and centred when the editor opens. */
  PlanEditor: { projectId: string; planId: string; focusedEntityId?: string };
};

export type PageProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
