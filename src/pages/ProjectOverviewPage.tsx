import { useState } from 'react';
import { SaveFailureBanner } from '../core/database/SaveFailureBanner';
import { useProjectDocument } from '../core/database/useProjectSession';
import { Button } from '../core/ui/Button';
import { ListCard } from '../core/ui/Card';
import { Columns } from '../core/ui/Columns';
import { IconButton } from '../core/ui/IconButton';
import {
  CableIcon,
  CalculatorIcon,
  CctvIcon,
  ClipboardListIcon,
  CopyIcon,
  EllipsisIcon,
  FileTextIcon,
  PencilIcon,
  ServerIcon,
  ShareIcon,
  SlidersHorizontalIcon,
  TrashIcon,
} from '../core/ui/icons';
import { ListRow } from '../core/ui/ListRow';
import { Screen } from '../core/ui/Screen';
import { SectionHeader } from '../core/ui/SectionHeader';
import { useDialogs } from '../core/ui/useDialogs';
import { useFormatter } from '../core/units/useFormatter';
import { useBackupExport } from '../features/backup/useBackupExport';
import { selectCabling } from '../features/cabling/cableTotals';
import { describePlan } from '../features/cabling/describePlan';
import type { CheckTarget } from '../features/checks/check';
import { CheckList } from '../features/checks/CheckList';
import { PlanThumbnail } from '../features/drawing/PlanThumbnail';
import { ProjectTotals } from '../features/equipment/ProjectTotals';
import { ResizeGridSheet } from '../features/plan-import/ResizeGridSheet';
import { EditProjectSheet } from '../features/projects/overview/EditProjectSheet';
import { ExportNote } from '../features/projects/overview/ExportNote';
import { NotesCard } from '../features/projects/overview/NotesCard';
import { PlanList } from '../features/projects/overview/PlanList';
import { ProjectHeading } from '../features/projects/overview/ProjectHeading';
import { useProjectActions } from '../features/projects/useProjectActions';
import { useSettings } from '../features/settings/useSettings';
import type { PageProps } from './routes';

type OpenSheet =
  { type: 'details'; initialFocus?: 'notes' } | { type: 'resizeGrid'; planId: string };

export function ProjectOverviewPage({ navigation, route }: PageProps<'ProjectOverview'>) {
  const { projectId } = route.params;
  const document = useProjectDocument();
  const { project } = document;
  const hasPlans = document.plans.length > 0;
  const { totalsByPlanId } = selectCabling(document, useSettings());
  const formatter = useFormatter();
  const dialogs = useDialogs();
  const actions = useProjectActions();
  const exportBackup = useBackupExport();
  const [sheet, setSheet] = useState<OpenSheet>();

  const closeSheet = () => setSheet(undefined);
  const editDetails = () => setSheet({ type: 'details' });
  const openCameras = () => navigation.navigate('CameraList', { projectId });
  const openCables = () => navigation.navigate('Cables', { projectId });
  const openEquipment = () => navigation.navigate('Equipment', { projectId });
  const openCalibration = (planId: string) =>
    navigation.navigate('Calibration', { projectId, planId });
  const openPlan = (planId: string, focusedEntityId?: string) =>
    navigation.navigate('PlanEditor', { projectId, planId, focusedEntityId });

  function openCheckTarget(target: CheckTarget) {
    if (target.type === 'entity') openPlan(target.planId, target.entityId);
    else if (target.type === 'calibration') openCalibration(target.planId);
    else openEquipment();
  }

  async function duplicateProject() {
    const copy = await actions.duplicateProject(project);
    if (copy) navigation.replace('ProjectOverview', { projectId: copy.id });
  }

  async function deleteProject() {
    if (await actions.deleteProject(project)) navigation.popToTop();
  }

  function openMenu() {
    dialogs.showMenu({
      title: project.name,
      items: [
        { label: 'Edit details', icon: PencilIcon, onPress: editDetails },
        {
          label: 'Duplicate',
          icon: CopyIcon,
          onPress: () => void duplicateProject(),
        },
        {
          label: 'Delete',
          icon: TrashIcon,
          isDestructive: true,
          onPress: () => void deleteProject(),
        },
      ],
    });
  }

  return (
    <>
      <Screen
        title={project.name}
        hasLargeTitle
        onBack={navigation.goBack}
        banner={<SaveFailureBanner />}
        actions={
          <>
            <IconButton
              icon={CalculatorIcon}
              accessibilityLabel="Camera calculator"
              onPress={() => navigation.navigate('Calculator')}
            />
            <IconButton
              icon={EllipsisIcon}
              accessibilityLabel="Project actions"
              onPress={openMenu}
            />
          </>
        }
        footer={
          <>
            <Button
              label="Export"
              icon={ShareIcon}
              variant="secondary"
              onPress={() => exportBackup(projectId)}
            />
            <Button
              grow
              label="Report"
              icon={FileTextIcon}
              variant={hasPlans ? 'primary' : 'secondary'}
              onPress={() => navigation.navigate('Report', { projectId })}
            />
          </>
        }
      >
        <ProjectHeading project={project} onEdit={editDetails} />
        <Columns
          first={
            <>
              {hasPlans && (
                <ProjectTotals
                  document={document}
                  onOpenCameras={openCameras}
                  onOpenCables={openCables}
                  onOpenEquipment={openEquipment}
                />
              )}
              <CheckList document={document} onOpenTarget={openCheckTarget} />
              <PlanList
                Thumbnail={PlanThumbnail}
                describePlan={(planDocument) =>
                  describePlan(planDocument, totalsByPlanId.get(planDocument.plan.id), formatter)
                }
                onOpen={openPlan}
                onAdd={() => navigation.navigate('AddPlan', { projectId })}
                onCalibrate={openCalibration}
                onReplaceImage={(planId) =>
                  navigation.navigate('ReplacePlanImage', { projectId, planId })
                }
                onResizeGrid={(planId) => setSheet({ type: 'resizeGrid', planId })}
              />
            </>
          }
          second={
            <>
              <SectionHeader title="Project" />
              <ListCard>
                {hasPlans && <ListRow title="Camera list" icon={CctvIcon} onPress={openCameras} />}
                {hasPlans && <ListRow title="Cables" icon={CableIcon} onPress={openCables} />}
                {hasPlans && (
                  <ListRow title="Equipment" icon={ServerIcon} onPress={openEquipment} />
                )}
                <ListRow
                  title="Materials"
                  icon={ClipboardListIcon}
                  onPress={() => navigation.navigate('Materials', { projectId })}
                />
                <ListRow
                  title="Project defaults"
                  icon={SlidersHorizontalIcon}
                  onPress={() => navigation.navigate('ProjectDefaults', { projectId })}
                />
              </ListCard>
              <NotesCard
                notes={project.notes}
                onEdit={() => setSheet({ type: 'details', initialFocus: 'notes' })}
              />
              <ExportNote project={project} />
            </>
          }
        />
      </Screen>
      {sheet?.type === 'details' && (
        <EditProjectSheet initialFocus={sheet.initialFocus} onClose={closeSheet} />
      )}
      {sheet?.type === 'resizeGrid' && (
        <ResizeGridSheet planId={sheet.planId} onClose={closeSheet} />
      )}
    </>
  );
}
