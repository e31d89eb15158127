import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { StackScreen } from '../../ui/stack-screen';

interface NotFoundScreenProps {
  title?: string;
  message?: string;
}

export function NotFoundScreen({
  title = 'Nothing here',
  message = 'This link leads to no screen of the app.',
}: NotFoundScreenProps): ReactNode {
  return (
    <StackScreen title="">
      <EmptyState icon={SearchX} title={title} message={message}>
        <Button label="Go to History" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </StackScreen>
  );
}
