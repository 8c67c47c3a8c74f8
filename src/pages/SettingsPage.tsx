import { Banner } from '../core/ui/Banner';
import { ListCard } from '../core/ui/Card';
import { CctvIcon, CpuIcon } from '../core/ui/icons';
import { ListRow } from '../core/ui/ListRow';
import { Screen } from '../core/ui/Screen';
import { useDiscardGuard } from '../core/ui/useDiscardGuard';
import { DORI_LEVELS } from '../features/optics/doriLevels';
import { ESTIMATE_NOTICE } from '../features/optics/estimateNotice';
import { AboutSection } from '../features/settings/AboutSection';
import { CompanySection } from '../features/settings/CompanySection';
import { PlanningSection } from '../features/settings/PlanningSection';
import { useSettingsForm } from '../features/settings/useSettingsForm';
import type { PageProps } from './routes';

export function SettingsPage({ navigation }: PageProps<'Settings'>) {
  const { form, failureMessage, hasUnsavedChanges, retrySave } = useSettingsForm();
  useDiscardGuard(
    hasUnsavedChanges,
    failureMessage ? undefined : 'The value marked in red was not saved. The others were.',
  );

  return (
    <Screen
      title="Settings"
      onBack={navigation.goBack}
      pinned={
        failureMessage && (
          <Banner
            tone="danger"
            title="Not saved"
            message={failureMessage}
            actionLabel="Retry"
            onPress={retrySave}
          />
        )
      }
    >
      <ListCard>
        <ListRow
          title="My cameras"
          icon={CctvIcon}
          onPress={() => navigation.navigate('CameraTemplates')}
        />
        <ListRow
          title="Sensor presets"
          icon={CpuIcon}
          onPress={() => navigation.navigate('SensorPresets')}
        />
      </ListCard>
      <CompanySection form={form} />
      <PlanningSection form={form} levels={DORI_LEVELS} />
      <AboutSection estimateNotice={ESTIMATE_NOTICE} />
    </Screen>
  );
}
