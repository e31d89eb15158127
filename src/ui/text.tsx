import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TYPOGRAPHY, type ColorName, type TextVariant } from './tokens';
import { useColors } from './use-colors';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to textSecondary for a caption and textPrimary otherwise. */
  color?: ColorName;
  isCentered?: boolean;
  'aria-live'?: 'polite';
}

export function Text({
  variant = 'body',
  color,
  isCentered,
  style,
  'aria-live': liveRegion,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const colorName = color ?? (variant === 'caption' ? 'textSecondary' : 'textPrimary');
  return (
    <NativeText
      // Unlike View, Text ignores aria-live on Android.
      accessibilityLiveRegion={liveRegion}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[colorName] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
