import { useState } from 'react';
import { ListCard } from '../../../core/ui/Card';
import { FieldRow } from '../../../core/ui/FieldRow';
import { CctvIcon, ListIcon, TriangleAlertIcon } from '../../../core/ui/icons';
import { ListRow } from '../../../core/ui/ListRow';
import { ListSheet } from '../../../core/ui/ListSheet';
import { SectionHeader } from '../../../core/ui/SectionHeader';
import { StatTile } from '../../../core/ui/StatTile';
import { useFormatter } from '../../../core/units/useFormatter';
import { TemplateRow } from '../templates/TemplateRow';
import type { ImportPlan, TemplateDraft } from './importPlan';

const PREVIEW_LENGTH = 3;

function renderDraft({ name, specification }: TemplateDraft, index?: number) {
  return <TemplateRow key={index} name={name} specification={specification} />;
}

/** How many cameras an import adds and skips, and the first of them. */
export function PreviewSection({ plan, rowCount }: { plan: ImportPlan; rowCount: number }) {
  const { formatNumber } = useFormatter();
  const [isListOpen, setIsListOpen] = useState(false);
  const { drafts, skippedRows } = plan;
  const usedRowCount = rowCount - skippedRows.length;

  return (
    <>
      <FieldRow>
        <StatTile
          icon={CctvIcon}
          label="Cameras to add"
          value={formatNumber(drafts.length, 0)}
          caption={drafts.length > usedRowCount ? 'One per lens option' : undefined}
        />
        <StatTile
          icon={TriangleAlertIcon}
          label="Rows skipped"
          value={formatNumber(skippedRows.length, 0)}
          caption={`of ${formatNumber(rowCount, 0)}`}
        />
      </FieldRow>
      {drafts.length > 0 && (
        <>
          <SectionHeader title="Preview" description="Missing values are estimated and marked" />
          <ListCard>
            {drafts.slice(0, PREVIEW_LENGTH).map(renderDraft)}
            {drafts.length > PREVIEW_LENGTH && (
              <ListRow
                icon={ListIcon}
                tone="accent"
                title="Show all"
                onPress={() => setIsListOpen(true)}
              />
            )}
          </ListCard>
        </>
      )}
      {isListOpen && (
        <ListSheet
          title="Cameras to add"
          items={drafts}
          renderRow={renderDraft}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}
