import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import type { ProjectDocument } from '../../core/model/projectDocument';
import { Banner } from '../../core/ui/Banner';
import { Button } from '../../core/ui/Button';
import { ListCard } from '../../core/ui/Card';
import { Divider } from '../../core/ui/Divider';
import { ListRow } from '../../core/ui/ListRow';
import { Sheet } from '../../core/ui/Sheet';
import { Stack } from '../../core/ui/Stack';
import { formatCount } from '../../core/units/formatCount';
import type { Check, CheckGroup, CheckKind, CheckTarget } from './check';
import { useCheckGroups } from './useCheckGroups';

const MAX_COLLAPSED_GROUP_COUNT = 3;
/** Longer lists are virtualized. */
const MAX_PLAIN_ROW_COUNT = 12;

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
        <CheckGroupSheet
          document={document}
          group={openGroup}
          onOpenTarget={openTarget}
          onClose={() => setOpenKind(undefined)}
        />
      )}
    </Stack>
  );
}

function CheckGroupSheet({
  document,
  group,
  onOpenTarget,
  onClose,
}: CheckListProps & { group: CheckGroup; onClose: () => void }) {
  const planNamesById = new Map(document.plans.map(({ plan }) => [plan.id, plan.name]));
  const isVirtualized = group.checks.length > MAX_PLAIN_ROW_COUNT;

  function renderRow({ text, target }: Check, index: number) {
    return (
      <ListRow
        key={index}
        title={text}
        subtitle={target.type === 'entity' ? planNamesById.get(target.planId) : undefined}
        onPress={() => onOpenTarget(target)}
      />
    );
  }

  return (
    <Sheet
      title={group.title}
      onClose={onClose}
      isScrollable={!isVirtualized}
      isFullHeight={isVirtualized}
    >
      {isVirtualized ? (
        <FlashList
          data={group.checks}
          renderItem={({ item, index }) => renderRow(item, index)}
          ItemSeparatorComponent={Divider}
        />
      ) : (
        <ListCard>{group.checks.map(renderRow)}</ListCard>
      )}
    </Sheet>
  );
}
