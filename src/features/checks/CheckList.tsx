import { useState } from 'react';
import { findPlanDocument, type ProjectDocument } from '../../core/model/projectDocument';
import { Banner } from '../../core/ui/Banner';
import { Button } from '../../core/ui/Button';
import { ListRow } from '../../core/ui/ListRow';
import { ListSheet } from '../../core/ui/ListSheet';
import { Stack } from '../../core/ui/Stack';
import { formatCount } from '../../core/units/formatCount';
import type { CheckKind, CheckTarget } from './check';
import { useCheckGroups } from './useCheckGroups';

const MAX_COLLAPSED_GROUP_COUNT = 3;

interface CheckListProps {
  document: Pick<ProjectDocument, 'project' | 'plans'>;
  onOpenTarget: (target: CheckTarget) => void;
}

/** One banner per kind of check. It leads to the thing to fix, or to a list of them. */
export function CheckList({ document, onOpenTarget }: CheckListProps) {
  const groups = useCheckGroups(document);
  const [isExpanded, setIsExpanded] = useState(false);
  const [openKind, setOpenKind] = useState<CheckKind>();
  if (groups.length === 0) return null;

  // A button in place of a single banner would save no space.
  const isCollapsed = !isExpanded && groups.length > MAX_COLLAPSED_GROUP_COUNT + 1;
  const visibleGroups = isCollapsed ? groups.slice(0, MAX_COLLAPSED_GROUP_COUNT) : groups;
  const openGroup = groups.find(({ kind }) => kind === openKind);

  function openTarget(target: CheckTarget) {
    setOpenKind(undefined);
    onOpenTarget(target);
  }

  return (
    <Stack gap="sm">
      {visibleGroups.map(({ kind, severity, title, checks }) => (
        <Banner
          key={kind}
          tone={severity === 'warning' ? 'warning' : 'info'}
          message={title}
          onPress={() => (checks.length === 1 ? openTarget(checks[0].target) : setOpenKind(kind))}
        />
      ))}
      {isCollapsed && (
        <Button
          variant="plain"
          size="compact"
          label={`Show ${formatCount(groups.length - visibleGroups.length, 'more check')}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {openGroup && (
        <ListSheet
          title={openGroup.title}
          items={openGroup.checks}
          renderRow={({ text, target }) => (
            <ListRow
              title={text}
              subtitle={
                target.type === 'entity'
                  ? findPlanDocument(document, target.planId)?.plan.name
                  : undefined
              }
              onPress={() => openTarget(target)}
            />
          )}
          onClose={() => setOpenKind(undefined)}
        />
      )}
    </Stack>
  );
}
