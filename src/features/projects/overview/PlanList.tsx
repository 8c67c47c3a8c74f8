import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useProjectDocument } from '../../../core/database/useProjectSession';
import type { PlanDocument } from '../../../core/model/planDocument';
import { Button } from '../../../core/ui/Button';
import { Card, ListCard } from '../../../core/ui/Card';
import { IconButton } from '../../../core/ui/IconButton';
import { ChevronDownIcon, EllipsisIcon, PlusIcon } from '../../../core/ui/icons';
import { ListRow } from '../../../core/ui/ListRow';
import { SectionHeader } from '../../../core/ui/SectionHeader';
import { Stack } from '../../../core/ui/Stack';
import { Text } from '../../../core/ui/Text';
import { useIsLargeText } from '../../../core/ui/useIsLargeText';
import { useIsShortWindow } from '../../../core/ui/useIsShortWindow';
import { useIsWideLayout } from '../../../core/ui/useIsWideLayout';
import { formatCount } from '../../../core/units/formatCount';
import { PlanIllustration } from '../PlanIllustration';
import { ThumbnailFrame, type ThumbnailComponent } from '../ThumbnailFrame';
import { usePlanMenu, type PlanMenuHandlers } from './usePlanMenu';

const THUMBNAIL_SIZE_DP = 64;
const TABLET_THUMBNAIL_SIZE_DP = 128;
/** Each row decodes an image and draws a plan, so a long list is shown in pages. */
const PLANS_PER_PAGE = 12;

interface PlanListProps extends PlanMenuHandlers {
  Thumbnail: ThumbnailComponent;
  /** The line under a plan's name: "5 cameras · 148.2 m cable". */
  describePlan: (planDocument: PlanDocument) => string;
  onOpen: (planId: string) => void;
  onAdd: () => void;
}

function FirstPlanCard({ onAdd }: Pick<PlanListProps, 'onAdd'>) {
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <Stack direction="row" gap="lg">
        {!isLargeText && <PlanIllustration size={96} />}
        <Stack gap="xs" style={styles.texts}>
          <Text variant="heading">Start with a floor plan</Text>
          <Text color="textMuted">
            Take a photo of it, pick a PDF or an image, or draw on a blank grid.
          </Text>
        </Stack>
      </Stack>
      <Button label="Add plan" icon={PlusIcon} onPress={onAdd} />
    </Card>
  );
}

export function PlanList({
  Thumbnail,
  describePlan,
  onOpen,
  onAdd,
  ...menuHandlers
}: PlanListProps) {
  const { project, plans } = useProjectDocument();
  const openMenu = usePlanMenu(menuHandlers);
  const isWide = useIsWideLayout();
  const isShort = useIsShortWindow();
  const [shownCount, setShownCount] = useState(PLANS_PER_PAGE);
  const hiddenCount = plans.length - shownCount;

  if (plans.length === 0) return <FirstPlanCard onAdd={onAdd} />;
  return (
    <>
      <SectionHeader title="Plans" />
      <ListCard>
        {plans.slice(0, shownCount).map((planDocument) => {
          const { id, name } = planDocument.plan;
          return (
            <ListRow
              key={id}
              title={name}
              subtitle={describePlan(planDocument)}
              leading={
                <ThumbnailFrame
                  Thumbnail={Thumbnail}
                  planDocument={planDocument}
                  targetHeightM={project.targetHeightM}
                  size={isWide && !isShort ? TABLET_THUMBNAIL_SIZE_DP : THUMBNAIL_SIZE_DP}
                />
              }
              trailing={
                <IconButton
                  icon={EllipsisIcon}
                  color="textMuted"
                  accessibilityLabel={`Actions for ${name}`}
                  onPress={() => openMenu(planDocument)}
                />
              }
              onPress={() => onOpen(id)}
              onLongPress={() => openMenu(planDocument)}
            />
          );
        })}
        {hiddenCount > 0 && (
          <ListRow
            title="Show more"
            value={formatCount(hiddenCount, 'plan')}
            icon={ChevronDownIcon}
            hasChevron={false}
            onPress={() => setShownCount(shownCount + 2 * PLANS_PER_PAGE)}
          />
        )}
        <ListRow title="Add plan" icon={PlusIcon} tone="accent" onPress={onAdd} />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
