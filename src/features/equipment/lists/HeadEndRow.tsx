import { StyleSheet } from 'react-native';
import { Icon } from '../../../core/ui/Icon';
import { ChevronRightIcon, TriangleAlertIcon } from '../../../core/ui/icons';
import { ListRowContent } from '../../../core/ui/ListRow';
import { Stack } from '../../../core/ui/Stack';
import { spacing } from '../../../core/ui/tokens';
import { Touchable } from '../../../core/ui/Touchable';
import { joinParts } from '../../../core/units/joinParts';
import { useFormatter } from '../../../core/units/useFormatter';
import { HEAD_END_ICONS } from '../../cabling/headEndIcons';
import { describeHeadEndLoad, describeHeadEndRole } from '../equipmentText';
import { HeadEndFigures } from '../HeadEndFigures';
import type { HeadEndLoad } from '../headEndLoads';

interface HeadEndRowProps {
  load: HeadEndLoad;
  planName: string | undefined;
  onPress: () => void;
}

export function HeadEndRow({ load, planName, onPress }: HeadEndRowProps) {
  const formatter = useFormatter();
  const { headEnd, excessPortCount, excessW } = load;
  const subtitle = joinParts(describeHeadEndRole(load), planName);
  return (
    <Touchable
      aria-label={`${headEnd.label}, ${subtitle}, ${describeHeadEndLoad(load, formatter)}`}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Stack direction="row" align="center">
        <ListRowContent
          leading={<Icon icon={HEAD_END_ICONS[headEnd.kind]} color="cable" />}
          title={headEnd.label}
          subtitle={subtitle}
        />
        {excessPortCount + excessW > 0 && <Icon icon={TriangleAlertIcon} color="warning" />}
        <Icon icon={ChevronRightIcon} size={18} color="textMuted" />
      </Stack>
      <HeadEndFigures load={load} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.md, padding: 14 } });
