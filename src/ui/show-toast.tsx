import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { toast } from 'sonner-native';
import { Button } from './button';
import { Card } from './card';
import { Icon } from './icon';
import { Text } from './text';
import { RADIUS, SPACING } from './tokens';
import { useColors } from './use-colors';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 10_000;

interface ToastOptions {
  isError?: boolean;
  action?: { label: string; onPress: () => void };
  /** A toast replaces a visible one with the same id. */
  id?: string;
}

function Snackbar({ message, isError, action }: ToastOptions & { message: string }): ReactNode {
  const colors = useColors();
  return (
    <Card
      background="surfaceElevated"
      aria-live="polite"
      style={[styles.snackbar, { borderColor: colors.benchSegment }]}
    >
      <Icon icon={isError ? CircleAlert : CircleCheck} color={isError ? 'error' : 'success'} />
      <View style={styles.message}>
        <Text variant="bodyStrong">{message}</Text>
      </View>
      {action && <Button variant="text" {...action} />}
    </Card>
  );
}

export function showToast(message: string, { isError, action, id }: ToastOptions = {}): void {
  const dismissingAction = action && {
    label: action.label,
    onPress: (): void => {
      toast.dismiss(toastId);
      action.onPress();
    },
  };
  const toastId = toast.custom(<Snackbar message={message} isError={isError} action={dismissingAction} />, {
    id,
    duration: isError || action ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
}

const styles = StyleSheet.create({
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
});
