import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { formatCount } from '../../domain/format';
import { Notice } from '../../ui/notice';
import { openPaywall, useHiddenGameCount } from '../paywall/use-pro-access';

export function HiddenGamesNotice(): ReactNode {
  const hiddenGameCount = useHiddenGameCount();
  if (hiddenGameCount === 0) return null;
  return (
    <Notice
      icon={Lock}
      title="Unlock to keep all games"
      message={`${formatCount(hiddenGameCount, 'older game is', 'older games are')} saved on this phone`}
      onPress={openPaywall}
    />
  );
}
