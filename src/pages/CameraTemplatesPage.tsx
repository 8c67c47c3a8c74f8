import { useState } from 'react';
import type { CameraTemplate } from '../core/model/cameraTemplate';
import { Button } from '../core/ui/Button';
import { PlusIcon } from '../core/ui/icons';
import { Screen } from '../core/ui/Screen';
import { usePageMargin } from '../core/ui/useContentStyle';
import { ImportList } from '../features/cameras/templates/ImportList';
import { ImportListButton } from '../features/cameras/templates/ImportListButton';
import { TemplateList } from '../features/cameras/templates/TemplateList';
import { TemplateSheet } from '../features/cameras/templates/TemplateSheet';
import type { PageProps } from './routes';

export function CameraTemplatesPage({ navigation }: PageProps<'CameraTemplates'>) {
  const pageMargin = usePageMargin();
  const [sheet, setSheet] = useState<{ template?: CameraTemplate }>();
  return (
    <>
      <Screen
        title="My cameras"
        onBack={navigation.goBack}
        isScrollable={false}
        footer={
          <>
            <ImportListButton
              onPicked={(file) => navigation.navigate('CameraListImport', { file })}
            />
            <Button label="New camera" icon={PlusIcon} grow onPress={() => setSheet({})} />
          </>
        }
      >
        <TemplateList
          sideMargin={pageMargin}
          header={<ImportList />}
          onSelect={(template) => setSheet({ template })}
        />
      </Screen>
      {sheet && <TemplateSheet template={sheet.template} onClose={() => setSheet(undefined)} />}
    </>
  );
}
