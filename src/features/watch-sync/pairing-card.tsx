import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { describePairing } from './pairing-text';
import { useWatchSync } from './watch-sync-provider';

export function PairingCard(): ReactNode {
  const { pairing, checkPairing } = useWatchSync();
  const { title, advice, color } = describePairing(pairing);
  return (
    <Notice background="surface" icon={Watch} iconColor={color} title={title} message={advice}>
      {pairing && pairing.state !== 'connected' && (
        <Button variant="secondary" label="Check again" onPress={checkPairing} />
      )}
    </Notice>
  );
}
