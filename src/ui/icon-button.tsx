import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { TOUCH_TARGET_SIZE, type ColorName } from './tokens';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'textPrimary',
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={isDisabled} style={styles.button}>
      <Icon icon={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
