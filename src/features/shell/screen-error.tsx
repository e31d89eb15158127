import { useQueryClient } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { StackScreen } from '../../ui/stack-screen';

export function ScreenError({ retry }: ErrorBoundaryProps): ReactNode {
  const queryClient = useQueryClient();

  function retryScreen(): void {
    queryClient.removeQueries({ predicate: (query) => query.state.status === 'error' });
    void retry();
  }

  return (
    <StackScreen title="">
      <EmptyState
        icon={TriangleAlert}
        title="This screen did not load"
        message="Your games are safe. Try again."
      >
        <Button label="Try again" onPress={retryScreen} />
      </EmptyState>
    </StackScreen>
  );
}
