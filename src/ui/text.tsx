import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TYPOGRAPHY, type ColorName, type TextVariant } from './tokens';
import { useColors } from './use-colors';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to textSecondary for a caption and textPrimary otherwise. */
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color, isCentered, style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  const colorName = color ?? (variant === 'caption' ? 'textSecondary' : 'textPrimary');
  return (
    <NativeText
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
