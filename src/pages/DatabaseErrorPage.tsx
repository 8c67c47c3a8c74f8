import { MissingDatabaseError, NewerDatabaseError } from '../core/database/repositories';
import { ErrorState } from '../core/ui/ErrorState';
import { Screen } from '../core/ui/Screen';
import { MissingDatabasePage } from './MissingDatabasePage';

interface DatabaseErrorPageProps {
  error: unknown;
  onRetry: () => void;
}

export function DatabaseErrorPage({ error, onRetry }: DatabaseErrorPageProps) {
  if (error instanceof MissingDatabaseError) return <MissingDatabasePage onRetry={onRetry} />;
  return (
    <Screen>
      {error instanceof NewerDatabaseError ? (
        <ErrorState
          title="Update Sightcone to continue"
          message="Your projects were saved by a newer version. They are untouched, and will open once you update the app. Do not uninstall it: that deletes them."
        />
      ) : (
        <ErrorState
          title="Your projects could not be opened"
          message="Nothing has been changed or deleted. Free some storage or restart the phone, then try again. Reinstalling deletes your projects, so do that only if you have backups to import."
          onRetry={onRetry}
        />
      )}
    </Screen>
  );
}
