import { StyleSheet } from 'react-native';
import type { Project } from '../../../core/model/project';
import { Text } from '../../../core/ui/Text';
import { Touchable } from '../../../core/ui/Touchable';
import { joinParts } from '../../../core/units/joinParts';

/** A name longer than this is set smaller, so that it does not push the totals off the screen. */
const LARGE_NAME_LENGTH = 40;

export function ProjectHeading({ project, onEdit }: { project: Project; onEdit: () => void }) {
  const subtitle = joinParts(project.client, project.site);
  return (
    <Touchable
      accessibilityHint="Edits the name, client and site"
      onPress={() => onEdit()}
      style={styles.heading}
    >
      <Text
        variant={project.name.length > LARGE_NAME_LENGTH ? 'title' : 'display'}
        role="heading"
        numberOfLines={3}
      >
        {project.name}
      </Text>
      <Text color={subtitle ? 'textMuted' : 'accent'} numberOfLines={2}>
        {subtitle || 'Add client and site'}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ heading: { gap: 2, marginTop: -4, marginBottom: 2 } });
