import type { ReactNode } from 'react';
import { TabScreen } from '../../ui/tab-screen';

export function SeasonsScreen(): ReactNode {
  return <TabScreen title="Seasons">{null}</TabScreen>;
}
