import { useState } from 'react';
import { ListCard } from '../../../core/ui/Card';
import { PlusIcon } from '../../../core/ui/icons';
import { ListRow } from '../../../core/ui/ListRow';
import { ListSheet } from '../../../core/ui/ListSheet';
import { SectionHeader } from '../../../core/ui/SectionHeader';
import { FIELD_NAMES, FIELDS, type ColumnMapping, type FieldName } from './columns';
import type { CsvTable } from './csvTable';
import { shortenText } from './shortenText';

/** Shown even when the file has no column for them. */
const MAIN_FIELD_NAMES: readonly FieldName[] = [
  'name',
  'resolution',
  'sensor',
  'focalLength',
  'angle',
];
const EXAMPLE_SEARCH_ROW_COUNT = 200;
const NO_COLUMN_TEXT = 'Not used';

interface MappingSectionProps {
  table: CsvTable;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

interface Column {
  /** Undefined for the choice of no column. */
  readonly index?: number;
  readonly name: string;
  readonly example?: string;
}

function describeColumn({ headers, rows }: CsvTable, index: number | undefined): Column {
  if (index === undefined) return { name: NO_COLUMN_TEXT };
  const example = rows.slice(0, EXAMPLE_SEARCH_ROW_COUNT).find(({ cells }) => cells[index]?.trim());
  return {
    index,
    name: shortenText(headers[index] || `Column ${index + 1}`),
    example: shortenText(example?.cells[index] ?? ''),
  };
}

/** Shows which column gives each field, and lets the user choose another. */
export function MappingSection({ table, mapping, onChange }: MappingSectionProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const [editedField, setEditedField] = useState<FieldName>();
  const visibleFields = FIELD_NAMES.filter(
    (name) => isExpanded || mapping[name] !== undefined || MAIN_FIELD_NAMES.includes(name),
  );

  return (
    <>
      <SectionHeader title="Columns" description="Tap a row to read it from another column" />
      <ListCard>
        {visibleFields.map((fieldName) => {
          const { name, example } = describeColumn(table, mapping[fieldName]);
          return (
            <ListRow
              key={fieldName}
              title={FIELDS[fieldName].label}
              subtitle={example}
              value={name}
              onPress={() => setEditedField(fieldName)}
            />
          );
        })}
        {visibleFields.length < FIELD_NAMES.length && (
          <ListRow
            icon={PlusIcon}
            tone="accent"
            title="More fields"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListCard>
      {editedField && (
        <ListSheet
          title={FIELDS[editedField].label}
          items={[undefined, ...table.headers.keys()].map((index) => describeColumn(table, index))}
          renderRow={({ index, name, example }) => (
            <ListRow
              title={name}
              subtitle={example}
              isSelected={index === mapping[editedField]}
              onPress={() => {
                setEditedField(undefined);
                if (index !== mapping[editedField]) onChange({ ...mapping, [editedField]: index });
              }}
            />
          )}
          onClose={() => setEditedField(undefined)}
        />
      )}
    </>
  );
}
