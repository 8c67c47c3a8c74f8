import { useState } from 'react';
import { collectIds } from '../../../core/collections/collectIds';
import { Button } from '../../../core/ui/Button';
import { ListCard } from '../../../core/ui/Card';
import { ListRow } from '../../../core/ui/ListRow';
import { SectionHeader } from '../../../core/ui/SectionHeader';
import { SwitchRow } from '../../../core/ui/SwitchRow';
import type { AreaResult } from '../../coverage/planCoverage';
import { DORI_LEVELS } from '../../optics/doriLevels';
import { NO_IDS, type IdSet } from '../document/entities';
import { formatPct } from './coverageText';

const AREAS_PER_PAGE = 20;

interface AreaChoicesProps {
  readonly results: readonly AreaResult[];
  readonly chosenIds: IdSet;
  readonly onChange: (chosenIds: IdSet) => void;
}

export function AreaChoices({ results, chosenIds, onChange }: AreaChoicesProps) {
  const [shownCount, setShownCount] = useState(AREAS_PER_PAGE);
  const areas = results.map(({ area }) => area);
  const isEveryChosen = areas.every(({ id }) => chosenIds.has(id));
  return (
    <>
      <SectionHeader
        title="Areas"
        action={
          areas.length > 1 && (
            <Button
              label={isEveryChosen ? 'Choose none' : 'Choose all'}
              variant="plain"
              size="compact"
              onPress={() => onChange(isEveryChosen ? NO_IDS : collectIds(areas))}
            />
          )
        }
      />
      <ListCard>
        {results.slice(0, shownCount).map(({ area, coveredFraction }) => (
          <SwitchRow
            key={area.id}
            label={area.name}
            description={`${formatPct(coveredFraction)} at ${DORI_LEVELS[area.requiredLevel].name} now`}
            value={chosenIds.has(area.id)}
            onChange={(isChosen) =>
              onChange(
                collectIds(
                  areas.filter(({ id }) => (id === area.id ? isChosen : chosenIds.has(id))),
                ),
              )
            }
          />
        ))}
        {results.length > shownCount && (
          <ListRow
            title="Show more"
            tone="accent"
            onPress={() => setShownCount(shownCount + AREAS_PER_PAGE)}
          />
        )}
      </ListCard>
    </>
  );
}
