import type { ReactNode } from 'react';
import type { HeadEnd } from '../../core/model/headEnd';
import type { ProjectDocument } from '../../core/model/projectDocument';
import { PanelHeader } from '../../core/ui/PanelHeader';
import { Stack } from '../../core/ui/Stack';
import { useSettings } from '../settings/useSettings';
import { describeHeadEndRole } from './equipmentText';
import { HeadEndFigures } from './HeadEndFigures';
import { selectHeadEndLoads } from './headEndLoads';

interface HeadEndSummaryProps {
  document: Pick<ProjectDocument, 'plans'>;
  headEnd: HeadEnd;
  actions?: ReactNode;
}

export function HeadEndSummary({ document, headEnd, actions }: HeadEndSummaryProps) {
  const load = selectHeadEndLoads(document, useSettings()).get(headEnd.id);
  if (!load) return null;
  return (
    <Stack gap="sm">
      <PanelHeader title={headEnd.label} subtitle={describeHeadEndRole(load)} actions={actions} />
      <HeadEndFigures load={load} />
    </Stack>
  );
}
