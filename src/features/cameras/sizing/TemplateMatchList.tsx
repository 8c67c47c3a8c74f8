import { useMemo, useState } from 'react';
import type { CameraSpecification } from '../../../core/model/camera';
import { Button } from '../../../core/ui/Button';
import { ListCard } from '../../../core/ui/Card';
import { ErrorState } from '../../../core/ui/ErrorState';
import { LoadingState } from '../../../core/ui/LoadingState';
import { SectionHeader } from '../../../core/ui/SectionHeader';
import { Text } from '../../../core/ui/Text';
import { joinParts } from '../../../core/units/joinParts';
import { useFormatter } from '../../../core/units/useFormatter';
import { computeFieldOfView } from '../../optics/fieldOfView';
import { computeMaxDistanceM } from '../../optics/pixelDensity';
import { TemplateRow } from '../templates/TemplateRow';
import { useImportedTemplates, useSavedTemplates } from '../templates/useTemplates';
import { findTemplateMatches, type Requirement } from './templateMatches';

const MAX_MATCHES_PER_SOURCE = 6;

interface TemplateMatchListProps extends Requirement {
  onSelect: (specification: CameraSpecification) => void;
}

export function TemplateMatchList({
  lineOfSightM,
  densityPxPerM,
  onSelect,
}: TemplateMatchListProps) {
  const formatter = useFormatter();
  const [includesImported, setIncludesImported] = useState(false);
  const saved = useSavedTemplates();
  const imported = useImportedTemplates(includesImported);
  const matches = useMemo(
    () =>
      [saved.data?.index ?? [], imported.data ?? []].flatMap((index) =>
        findTemplateMatches(
          index.map(({ item }) => item),
          { lineOfSightM, densityPxPerM },
          MAX_MATCHES_PER_SOURCE,
        ),
      ),
    [saved.data, imported.data, lineOfSightM, densityPxPerM],
  );

  const failedQuery = [saved, imported].find(({ status }) => status === 'error');
  if (failedQuery)
    return <ErrorState message="Your cameras could not be read." onRetry={failedQuery.retry} />;
  if (!saved.data) return null;

  const describeMatch = (specification: CameraSpecification) =>
    joinParts(
      specification.lensType === 'varifocal' &&
        `At ${formatter.formatCompactNumber(specification.fMm, 2)} mm`,
      `${formatter.formatNumber(computeFieldOfView(specification).horizontalDeg, 0)}° wide`,
      `up to ${formatter.formatLength(computeMaxDistanceM(specification, densityPxPerM))}`,
    );

  return (
    <>
      <SectionHeader title="Your cameras that reach" />
      {matches.length > 0 ? (
        <ListCard>
          {matches.map(({ template, specification }) => (
            <TemplateRow
              key={template.id}
              name={template.name}
              specification={specification}
              subtitle={describeMatch(specification)}
              onPress={() => onSelect(specification)}
            />
          ))}
        </ListCard>
      ) : (
        <Text color="textMuted">
          None reaches this far. Try a shorter distance or a lower level.
        </Text>
      )}
      {includesImported && imported.status === 'loading' && (
        <LoadingState label="Reading imported cameras" />
      )}
      {!includesImported && saved.data.importedCount > 0 && (
        <Button
          label="Include imported cameras"
          variant="plain"
          onPress={() => setIncludesImported(true)}
        />
      )}
    </>
  );
}
