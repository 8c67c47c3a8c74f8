import { memo } from 'react';
import { View } from 'react-native';
import { LevelBadge } from '../../../core/ui/LevelBadge';
import { Text } from '../../../core/ui/Text';
import { createThemedStyles } from '../../../core/ui/theme';
import { MAX_FIXED_FONT_SCALE, MAX_FONT_SCALE, spacing } from '../../../core/ui/tokens';
import { useIsLargeText } from '../../../core/ui/useIsLargeText';
import { useFormatter } from '../../../core/units/useFormatter';
import { formatDensity } from '../../optics/densityText';
import { NO_RESULT, type ResultColumn, type ResultRow } from './resultRows';

/** Characters that fit one of three columns on a small phone; the bold column fits one fewer. */
const MAX_CELL_LENGTH = 7;

interface ResultsTableProps {
  rows: readonly ResultRow[];
  columns: readonly ResultColumn[];
}

const isCurrent = ({ name }: ResultColumn) => name === undefined || name === 'Current';

export const ResultsTable = memo(function ResultsTable({ rows, columns }: ResultsTableProps) {
  const styles = useStyles();
  const formatter = useFormatter();
  const nameStyle = [styles.name, useIsLargeText() && styles.fullWidthName];
  const body = rows.map((row) => ({
    row,
    cells: columns.map((column) => ({
      column,
      text: column.camera ? row.formatValue(column.camera, formatter) : NO_RESULT,
    })),
  }));
  const maxCellFontScale = columns.length > 1 ? MAX_FIXED_FONT_SCALE : MAX_FONT_SCALE;
  const isUnitInTitle =
    columns.length > 1 &&
    body.some(({ cells }) =>
      cells.some(({ column, text }) => text.length > MAX_CELL_LENGTH - (isCurrent(column) ? 1 : 0)),
    );

  return (
    <View>
      <View style={[styles.row, styles.header]}>
        <View style={nameStyle}>
          <Text variant="caption" color="textMuted" role="heading">
            {isUnitInTitle ? `Distance in ${formatter.lengthUnit}` : 'Distance'}
          </Text>
        </View>
        {columns.map(
          (column) =>
            column.name && (
              <Text
                key={column.name}
                variant="caption"
                weight={isCurrent(column) ? 'semibold' : 'regular'}
                color={isCurrent(column) ? 'text' : 'textMuted'}
                maxFontSizeMultiplier={maxCellFontScale}
                style={styles.cell}
              >
                {column.name}
              </Text>
            ),
        )}
      </View>
      {body.map(({ row, cells }) => {
        const spokenCells = cells.map(({ column, text }) =>
          column.name ? `${column.name} ${text}` : text,
        );
        return (
          <View
            key={row.name}
            accessible
            aria-label={`${row.name}: ${spokenCells.join(', ')}`}
            style={[styles.row, styles.bodyRow]}
          >
            <RowName row={row} />
            {cells.map(({ column, text }, index) => (
              <Text
                key={index}
                variant={isCurrent(column) ? 'label' : 'caption'}
                color={isCurrent(column) ? 'text' : 'textMuted'}
                maxFontSizeMultiplier={maxCellFontScale}
                style={styles.cell}
              >
                {isUnitInTitle ? text.replace(` ${formatter.lengthUnit}`, '') : text}
              </Text>
            ))}
          </View>
        );
      })}
    </View>
  );
});

const RowName = memo(function RowName({ row }: { row: ResultRow }) {
  const styles = useStyles();
  const formatter = useFormatter();
  return (
    <View style={[styles.name, useIsLargeText() && styles.fullWidthName]}>
      {row.level && <LevelBadge level={row.level} />}
      <View style={styles.nameTexts}>
        <Text numberOfLines={1}>{row.name}</Text>
        {row.densityPxPerM !== undefined && (
          <Text variant="micro" color="textMuted">
            {formatDensity(row.densityPxPerM, formatter)}
          </Text>
        )}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    paddingHorizontal: 14,
  },
  header: { paddingVertical: spacing.sm },
  bodyRow: { minHeight: 40, paddingVertical: 6, borderTopWidth: 1, borderTopColor: colors.border },
  name: { flex: 2.1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fullWidthName: { minWidth: '100%' },
  nameTexts: { flexShrink: 1 },
  cell: { flex: 1, textAlign: 'right' },
}));
