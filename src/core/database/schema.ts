import { appSchema, tableSchema } from '@nozbe/watermelondb';
import type { CableRoute } from '../model/cableRoute';
import type { Camera } from '../model/camera';
import type { CameraTemplate, TemplateImport } from '../model/cameraTemplate';
import type { CoverageArea } from '../model/coverageArea';
import type { HeadEnd } from '../model/headEnd';
import type { Label } from '../model/label';
import type { Plan } from '../model/plan';
import type { Pricing } from '../model/pricing';
import { SCHEMA_VERSION, type Project } from '../model/project';
import type { ReportOptions } from '../model/reportOptions';
import type { SensorPreset } from '../model/sensorPreset';
import type { Settings } from '../model/settings';
import type { Wall } from '../model/wall';

export interface EntityByTable {
  projects: Project;
  plans: Plan;
  cameras: Camera;
  cable_routes: CableRoute;
  head_ends: HeadEnd;
  labels: Label;
  walls: Wall;
  coverage_areas: CoverageArea;
  report_options: ReportOptions;
  pricings: Pricing;
  settings: Settings;
  sensor_presets: SensorPreset;
  camera_templates: CameraTemplate;
  template_imports: TemplateImport;
  /** One row per set of starter entities that has been inserted. */
  seeds: { readonly id: string };
}

export type TableName = keyof EntityByTable;

/** Columns that queries filter on. The entity itself is in the row's `json` column. */
export interface LookupColumns {
  readonly project_id?: string;
  readonly plan_id?: string;
  readonly import_id?: string;
  /** A JSON array of the paths that the entity references; null when there are none. */
  readonly file_paths?: string;
}

const PLAN_CHILD_COLUMNS = ['project_id', 'plan_id'] as const;

const LOOKUP_COLUMNS: Record<TableName, readonly (keyof LookupColumns)[]> = {
  projects: [],
  plans: ['project_id', 'file_paths'],
  cameras: [...PLAN_CHILD_COLUMNS, 'file_paths'],
  cable_routes: PLAN_CHILD_COLUMNS,
  head_ends: PLAN_CHILD_COLUMNS,
  labels: PLAN_CHILD_COLUMNS,
  walls: PLAN_CHILD_COLUMNS,
  coverage_areas: PLAN_CHILD_COLUMNS,
  report_options: ['project_id'],
  pricings: ['project_id'],
  settings: ['file_paths'],
  sensor_presets: [],
  camera_templates: ['import_id'],
  template_imports: [],
  seeds: [],
};

export const TABLE_NAMES = Object.keys(LOOKUP_COLUMNS) as TableName[];

export const FILE_TABLE_NAMES = TABLE_NAMES.filter((name) =>
  LOOKUP_COLUMNS[name].includes('file_paths'),
);

export const schema = appSchema({
  version: SCHEMA_VERSION,
  tables: TABLE_NAMES.map((tableName) =>
    tableSchema({
      name: tableName,
      columns: [
        { name: 'json', type: 'string' },
        ...LOOKUP_COLUMNS[tableName].map((name) => ({
          name,
          type: 'string' as const,
          isOptional: true,
          isIndexed: true,
        })),
      ],
    }),
  ),
});
