import { useMemo, type ReactNode } from 'react';
import { useServices } from '../../core/services/useServices';
import { createFormatter } from '../../core/units/formatter';
import { FormatterContext } from '../../core/units/useFormatter';
import { useSettings } from './useSettings';

export function FormatterProvider({ children }: { children: ReactNode }) {
  const { locale } = useServices();
  const { units } = useSettings();
  const formatter = useMemo(() => createFormatter(locale, units), [locale, units]);
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
