import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Icon } from './icon';
import { ListRow } from './list';

interface OptionRowProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One choice of a single-choice list. */
export function OptionRow({ isSelected, ...props }: OptionRowProps): ReactNode {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      color={isSelected ? 'primary' : undefined}
      trailing={isSelected ? <Icon icon={Check} color="primary" /> : null}
      {...props}
    />
  );
}
