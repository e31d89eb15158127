import type { Pairing } from '../../services/watch-client';
import type { ColorName } from '../../ui/tokens';

export interface PairingText {
  /** Fits a chip beside a heading. */
  shortLabel: string;
  title: string;
  advice: string;
  color: ColorName;
}

export function describePairing(pairing: Pairing | null): PairingText {
  const watchName = pairing?.watchName ?? 'Watch';
  switch (pairing?.state) {
    case undefined:
      return {
        shortLabel: 'Checking',
        title: 'Looking for your watch',
        advice: 'This takes a moment.',
        color: 'textSecondary',
      };
    case 'connected':
      return {
        shortLabel: 'Connected',
        title: `${watchName} connected`,
        advice: 'Games come over by themselves when you end them.',
        color: 'success',
      };
    case 'out-of-range':
      return {
        shortLabel: 'Out of range',
        title: `${watchName} out of range`,
        advice: 'Your watch keeps every game and sends it when it is close to this phone again.',
        color: 'textSecondary',
      };
    case 'app-missing':
      return {
        shortLabel: 'Watch app missing',
        title: 'Watch app not installed',
        advice: `Open the Play Store on ${pairing.watchName ?? 'your watch'} and install Shift Tracker.`,
        color: 'warning',
      };
    case 'no-watch':
      return {
        shortLabel: 'No watch',
        title: 'No watch paired',
        advice: 'Pair a Wear OS watch with this phone, or bring yours close with Bluetooth on.',
        color: 'textSecondary',
      };
  }
}
