import { Fragment, type ReactElement } from 'react';
import { groupBy } from '../../../core/collections/groupBy';
import { ListCard } from '../../../core/ui/Card';
import { SectionHeader } from '../../../core/ui/SectionHeader';
import { MATERIAL_CATEGORY_NAMES, type MaterialLine } from '../materialLine';

interface MaterialSectionsProps {
  lines: readonly MaterialLine[];
  /** Returns a row with the line's key. */
  renderLine: (line: MaterialLine) => ReactElement;
}

export function MaterialSections({ lines, renderLine }: MaterialSectionsProps) {
  return [...groupBy(lines, ({ category }) => category)].map(([category, categoryLines]) => (
    <Fragment key={category}>
      <SectionHeader title={MATERIAL_CATEGORY_NAMES[category]} />
      <ListCard>{categoryLines.map(renderLine)}</ListCard>
    </Fragment>
  ));
}
