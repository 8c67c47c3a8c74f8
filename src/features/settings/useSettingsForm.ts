import { useRef, useState } from 'react';
import type { z } from 'zod';
import { settingsSchema } from '../../core/model/settings';
import { getUserMessage } from '../../core/model/userFacingError';
import { useSchemaForm } from '../../core/ui/form/useSchemaForm';
import { useSaveSettings, useSettings } from './useSettings';

const formSchema = settingsSchema.omit({ logoUri: true, customCableTypes: true });
type FormValues = z.infer<typeof formSchema>;

/** A live form over the settings. After a failed write it keeps the values for `retrySave`. */
export function useSettingsForm() {
  const settings = useSettings();
  const saveSettings = useSaveSettings();
  const [defaultValues] = useState(() => formSchema.parse(settings));
  const latestValuesRef = useRef(defaultValues);
  const [failureMessage, setFailureMessage] = useState<string>();

  async function saveValues(values: FormValues) {
    latestValuesRef.current = values;
    try {
      await saveSettings(values);
      setFailureMessage(undefined);
    } catch (error) {
      setFailureMessage(getUserMessage(error, 'Your changes are kept while this screen is open.'));
    }
  }

  const form = useSchemaForm({
    schema: formSchema,
    defaultValues,
    onValidChange: (values) => void saveValues(values),
  });
  const hasInvalidField = Object.keys(form.formState.errors).length > 0;

  return {
    form,
    failureMessage,
    hasUnsavedChanges: hasInvalidField || failureMessage !== undefined,
    retrySave: () => void saveValues(latestValuesRef.current),
  };
}

export type SettingsForm = ReturnType<typeof useSettingsForm>['form'];
