import { memo, useCallback } from 'react';
import { View } from 'react-native';
import type { ProjectSummary } from '../../../core/database/projectQueries';
import { useDatabaseQuery } from '../../../core/database/useDatabaseQuery';
import { useRepositories } from '../../../core/database/useRepositories';
import type { Project } from '../../../core/model/project';
import { IconButton } from '../../../core/ui/IconButton';
import { EllipsisIcon } from '../../../core/ui/icons';
import { Text } from '../../../core/ui/Text';
import { createThemedStyles } from '../../../core/ui/theme';
import { radii, spacing } from '../../../core/ui/tokens';
import { Touchable } from '../../../core/ui/Touchable';
import { useIsLargeText } from '../../../core/ui/useIsLargeText';
import { formatCount } from '../../../core/units/formatCount';
import { useFormatter } from '../../../core/units/useFormatter';
import { formatRelativeDate } from '../relativeDate';
import { ThumbnailFrame, type ThumbnailComponent } from '../ThumbnailFrame';

const THUMBNAIL_SIZE_DP = 84;

interface ProjectCardProps {
  project: Project;
  Thumbnail: ThumbnailComponent;
  onOpen: (projectId: string) => void;
  onOpenMenu: (project: Project) => void;
}

/** Each card loads its own counts and first plan, so the list reads only what is on screen. */
function useProjectSummary({ id, updatedAt }: Project) {
  const { projects } = useRepositories();
  const loadSummary = useCallback(
    () => projects.loadProjectSummary(id),
    // Every edit moves `updatedAt`, so only the edited project's thumbnail is drawn again.
    // eslint-disable-next-line react-hooks/exhaustive-deps
    [projects, id, updatedAt],
  );
  return useDatabaseQuery(loadSummary, []).data;
}

function listCounts({ planCount, cameraCount }: ProjectSummary): string[] {
  if (planCount === 0) return ['No plans yet'];
  return [formatCount(planCount, 'plan'), formatCount(cameraCount, 'camera')];
}

export const ProjectCard = memo(function ProjectCard({
  project,
  Thumbnail,
  onOpen,
  onOpenMenu,
}: ProjectCardProps) {
  const styles = useStyles();
  const { locale } = useFormatter();
  const isLargeText = useIsLargeText();
  const summary = useProjectSummary(project);
  const subtitle = project.client || project.site;
  const facts = [
    ...(summary ? listCounts(summary) : []),
    formatRelativeDate(project.updatedAt, locale.languageTag),
  ];

  return (
    <View>
      <Touchable
        aria-label={[project.name, subtitle, ...facts].filter(Boolean).join(', ')}
        onPress={() => onOpen(project.id)}
        onLongPress={() => onOpenMenu(project)}
        style={styles.card}
      >
        {!isLargeText && (
          <ThumbnailFrame
            Thumbnail={Thumbnail}
            planDocument={summary?.firstPlan}
            targetHeightM={project.targetHeightM}
            size={THUMBNAIL_SIZE_DP}
            isLoading={!summary}
          />
        )}
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={2} style={styles.besideMenu}>
            {project.name}
          </Text>
          {!!subtitle && (
            <Text color="textMuted" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
          <Text variant="caption" color="textMuted" style={styles.facts}>
            {facts.join(' · ')}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={EllipsisIcon}
        color="textMuted"
        accessibilityLabel={`Actions for ${project.name}`}
        onPress={() => onOpenMenu(project)}
        style={styles.menuButton}
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 10,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
  besideMenu: { marginRight: spacing.xxl },
  facts: { marginTop: 6 },
  menuButton: { position: 'absolute', top: 6, right: spacing.xs },
}));
