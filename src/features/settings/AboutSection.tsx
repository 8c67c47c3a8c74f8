import { Card } from '../../core/ui/Card';
import { Logo } from '../../core/ui/Logo';
import { SectionHeader } from '../../core/ui/SectionHeader';
import { Stack } from '../../core/ui/Stack';
import { Text } from '../../core/ui/Text';

export function AboutSection({ estimateNotice }: { estimateNotice: string }) {
  return (
    <>
      <SectionHeader title="About" />
      <Card>
        <Stack direction="row">
          <Logo size={36} />
          <Text variant="heading">Sightcone</Text>
        </Stack>
        <Text>
          No account, no network, no ads and no tracking. Nothing leaves this phone unless you share
          it.
        </Text>
        <Text>
          Projects are left out of cloud backups, so an export is their only backup. Export each one
          before you change phones or delete the app.
        </Text>
        <Text variant="caption" color="textMuted">
          {estimateNotice}
        </Text>
        <Text variant="caption" color="textMuted">
          Typeface: Inter (SIL Open Font License). Icons: Lucide (ISC License).
        </Text>
      </Card>
    </>
  );
}
