import type { ReportOptions } from '../../../core/model/reportOptions';

type Sections = ReportOptions['sections'];
export type SectionName = keyof Sections;

/** In print order. */
export const SECTION_TEXTS: Readonly<Record<SectionName, { label: string; description: string }>> =
  {
    cover: { label: 'Cover', description: 'Your logo, the project and its totals' },
    plan: { label: 'Plans', description: 'Cones and cables, with a legend and a scale' },
    cameras: { label: 'Camera table', description: 'Lens, height and distances' },
    coverage: { label: 'Coverage maps', description: 'Blind spots and the result of each area' },
    cables: { label: 'Cable table', description: 'Every run and what its length is made of' },
    pullList: { label: 'Pull list', description: 'Which runs to cut from which box' },
    bom: {
      label: 'Bill of materials',
      description: 'Equipment, cable boxes and PoE load',
    },
    notes: { label: 'Notes', description: 'Your report notes, never the project notes' },
    cameraSheets: { label: 'Camera sheets', description: 'Position, side view, aiming and photos' },
  };

export const SECTION_NAMES = Object.keys(SECTION_TEXTS) as SectionName[];

interface Preset {
  readonly label: string;
  readonly description: string;
  readonly sectionNames: readonly SectionName[];
}

export const PRESETS: readonly Preset[] = [
  {
    label: 'Standard',
    description: 'Plans, cameras, cables and materials.',
    sectionNames: ['cover', 'plan', 'cameras', 'cables', 'bom', 'notes'],
  },
  {
    label: 'Customer',
    description: 'What the cameras will see, to go with a quote.',
    sectionNames: ['cover', 'plan', 'cameras', 'coverage', 'bom', 'notes'],
  },
  {
    label: 'Installer',
    description: 'What to cut, where to mount and how to aim.',
    sectionNames: ['plan', 'cameras', 'cables', 'pullList', 'bom', 'cameraSheets', 'notes'],
  },
];

export function createSections(presetLabel: string): Sections {
  const sectionNames = PRESETS.find(({ label }) => label === presetLabel)?.sectionNames ?? [];
  return Object.fromEntries(
    SECTION_NAMES.map((name) => [name, sectionNames.includes(name)]),
  ) as Sections;
}

export function findPreset(sections: Sections): Preset | undefined {
  return PRESETS.find(({ sectionNames }) =>
    SECTION_NAMES.every((name) => sections[name] === sectionNames.includes(name)),
  );
}

export function countSections(sections: Sections): number {
  return SECTION_NAMES.filter((name) => sections[name]).length;
}
