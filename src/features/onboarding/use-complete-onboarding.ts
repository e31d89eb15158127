import { useDatabaseWrite } from '../../data/use-database';
import { writeSetting } from '../../db/settings-repository';

/** Returns a function that ends onboarding. The root layout then replaces its screens with the tabs. */
export function useCompleteOnboarding(): () => void {
  const writeDatabase = useDatabaseWrite();
  return () => void writeDatabase((database) => writeSetting(database, 'isOnboardingComplete', true));
}
