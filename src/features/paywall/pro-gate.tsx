import Lock from 'lucide-react-native/icons/lock';
import { useEffect, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { StackScreen } from '../../ui/stack-screen';
import { openPaywall, useIsPro } from './use-pro-access';

interface LockedScreenProps {
  title: string;
  /** What unlocking gives on this screen. */
  message: string;
}

/** Stands in for a screen that a free player may not see, and opens the paywall over itself. */
export function LockedScreen({ title, message }: LockedScreenProps): ReactNode {
  useEffect(openPaywall, []);
  return (
    <StackScreen title={title}>
      <EmptyState icon={Lock} title="Part of Pro" message={message}>
        <Button label="Unlock Pro" onPress={openPaywall} />
      </EmptyState>
    </StackScreen>
  );
}

/** Mounts `children` only for a pro player, so that a link to a pro screen reads no pro data. */
export function ProGate({ children, ...props }: LockedScreenProps & { children: ReactNode }): ReactNode {
  return useIsPro() ? children : <LockedScreen {...props} />;
}
