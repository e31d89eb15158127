import type { ReactNode } from 'react';
import type { Settings } from '../../db/settings-repository';
import { useServices } from '../../services/services-context';
import { showToast } from '../../ui/show-toast';
import { HealthProblem } from './health-problem';
import type { HealthAccess } from './use-health-access';

interface HealthAccessProblemProps {
  access: HealthAccess;
  setting: Settings['healthSync'];
}

export function HealthAccessProblem({ access, setting }: HealthAccessProblemProps): ReactNode {
  const { health } = useServices();

  function openStoreListing(): void {
    health.openStoreListing().catch(() => showToast('Google Play did not open.', { isError: true }));
  }

  if (access.availability === 'unavailable') {
    return (
      <HealthProblem
        title="Not available on this phone"
        message="Health Connect needs Android 9 or later with Google Play, and does not work in a work profile."
      />
    );
  }
  if (access.availability === 'update-required') {
    return (
      <HealthProblem
        title="Install or update Health Connect"
        message="This phone needs the current Health Connect app before games can be saved."
        action={{ label: 'Open Google Play', onPress: openStoreListing }}
      />
    );
  }
  if (access.isDenied) {
    return (
      <HealthProblem
        title="Access was not allowed"
        message="In Health Connect, open App permissions and let Shift Tracker write Exercise. Then turn this on."
        action={{ label: 'Open Health Connect', onPress: () => health.openSettings() }}
      />
    );
  }
  if (setting !== 'revoked') return null;
  return (
    <HealthProblem
      title="Access was removed"
      message="Shift Tracker may no longer write to Health Connect, so new games are not saved there."
      action={{ label: 'Allow again', onPress: access.enableSync }}
    />
  );
}
