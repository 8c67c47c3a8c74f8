import { Card } from '../../core/ui/Card';
import { Disclosure } from '../../core/ui/Disclosure';
import { FormTextField } from '../../core/ui/form/FormFields';
import { SectionHeader } from '../../core/ui/SectionHeader';
import { joinParts } from '../../core/units/joinParts';
import { LogoPicker } from './LogoPicker';
import { useSettings } from './useSettings';
import type { SettingsForm } from './useSettingsForm';

export function CompanySection({ form }: { form: SettingsForm }) {
  const { companyPhone, companyEmail, companyWebsite, companyAddress } = useSettings();
  const contactSummary = joinParts(companyPhone, companyEmail, companyWebsite, companyAddress);
  return (
    <>
      <SectionHeader title="Your company" description="Printed on the cover of each report." />
      <Card>
        <LogoPicker />
        <FormTextField form={form} name="companyName" label="Company name" autoCapitalize="words" />
      </Card>
      <Disclosure
        title="Contact details"
        summary={contactSummary || 'Phone, email, website and address'}
      >
        <FormTextField
          form={form}
          name="companyPhone"
          label="Phone"
          keyboardType="phone-pad"
          autoComplete="tel"
        />
        <FormTextField
          form={form}
          name="companyEmail"
          label="Email"
          keyboardType="email-address"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormTextField
          form={form}
          name="companyWebsite"
          label="Website"
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormTextField
          form={form}
          name="companyAddress"
          label="Address"
          autoComplete="street-address"
          autoCapitalize="words"
        />
      </Disclosure>
    </>
  );
}
