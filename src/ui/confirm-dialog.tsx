import { useRef, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { Button } from './button';
import { Card } from './card';
import { Text } from './text';
import { RADIUS, SPACING } from './tokens';
import { useColors } from './use-colors';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Called at most once while the dialog is mounted. */
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. Open while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const colors = useColors();
  const isConfirmed = useRef(false);

  function confirmOnce(): void {
    if (isConfirmed.current) return;
    isConfirmed.current = true;
    onConfirm();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
    >
      <View style={[styles.root, { backgroundColor: colors.scrim }]}>
        <Pressable aria-hidden onPress={onCancel} style={StyleSheet.absoluteFill} />
        <Card style={styles.dialog}>
          <Text role="heading" variant="headline">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
          <View style={styles.buttons}>
            <Button variant="text" label={cancelLabel} onPress={onCancel} />
            <Button variant="destructive" label={confirmLabel} onPress={confirmOnce} />
          </View>
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, justifyContent: 'center', padding: SPACING.xl },
  dialog: { borderRadius: RADIUS.sheet, padding: SPACING.xl, paddingBottom: SPACING.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', marginRight: -SPACING.md },
});
