import { Banner } from '../core/ui/Banner';
import { ListCard } from '../core/ui/Card';
import { Columns } from '../core/ui/Columns';
import { CctvIcon, CpuIcon } from '../core/ui/icons';
import { INVALID_FIELD_MESSAGE } from '../core/ui/InvalidFieldGuard';
import { ListRow } from '../core/ui/ListRow';
import { Screen } from '../core/ui/Screen';
import { useDiscardGuard } from '../core/ui/useDiscardGuard';
import { DORI_LEVEL_OPTIONS } from '../features/optics/doriLevels';
import { ESTIMATE_NOTICE } from '../features/optics/estimateNotice';
import { AboutSection } from '../features/settings/AboutSection';
import { CompanySection } from '../features/settings/CompanySection';
import { PlanningSection } from '../features/settings/PlanningSection';
import { useSettingsForm } from '../features/settings/useSettingsForm';
import type { PageProps } from './routes';

export function SettingsPage({ navigation }: PageProps<'Settings'>) {
  const { form, failureMessage, hasUnsavedChanges, retrySave } = useSettingsForm();
  useDiscardGuard(hasUnsavedChanges, failureMessage ? undefined : INVALID_FIELD_MESSAGE);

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
      <Columns
        first={<CompanySection form={form} />}
        second={<PlanningSection form={form} levelOptions={DORI_LEVEL_OPTIONS} />}
      />
      <AboutSection estimateNotice={ESTIMATE_NOTICE} />
    </Screen>
  );
}
