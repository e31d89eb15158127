import { useQueryClient } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { StackScreen } from '../../ui/stack-screen';
import { TabScreen } from '../../ui/tab-screen';

function ErrorMessage({ retry }: ErrorBoundaryProps): ReactNode {
  const queryClient = useQueryClient();

  function retryScreen(): void {
    queryClient.removeQueries({ predicate: (query) => query.state.status === 'error' });
    void retry();
  }

  return (
    <EmptyState
      icon={TriangleAlert}
      title="This screen did not load"
      message="Your games are safe. Try again."
    >
      <Button label="Try again" onPress={retryScreen} />
    </EmptyState>
  );
}

export function ScreenError(props: ErrorBoundaryProps): ReactNode {
  return (
    <StackScreen title="">
      <ErrorMessage {...props} />
    </StackScreen>
  );
}

/** A tab has no Back button. */
export function TabError(props: ErrorBoundaryProps): ReactNode {
  return (
    <TabScreen title="">
      <ErrorMessage {...props} />
    </TabScreen>
  );
}
