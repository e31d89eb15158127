import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from './button';
import { ConfirmDialog } from './confirm-dialog';
import { StackScreen } from './stack-screen';
import { SPACING } from './tokens';
import { useNavigateBack } from './use-navigate-back';

interface FormScreenProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** Stores the validated values and returns whether that succeeded. It succeeds at most once. */
  onSave: (values: Output) => boolean;
  actions?: ReactNode;
  children: ReactNode;
}

/** A form with a Save button. It closes after saving, and asks before it discards typed text. */
export function FormScreen<Values extends FieldValues, Output>({
  title,
  form,
  onSave,
  actions,
  children,
}: FormScreenProps<Values, Output>): ReactNode {
  const navigation = useNavigation();
  const navigateBack = useNavigateBack();
  const { isDirty } = useFormState({ control: form.control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  // A second press can arrive before isSaved renders.
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty && !isSaved, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isSaved) navigateBack();
  }, [isSaved, navigateBack]);

  function saveOnce(values: Output): void {
    isSavedRef.current ||= onSave(values);
    setIsSaved(isSavedRef.current);
  }

  return (
    <StackScreen
      title={title}
      actions={actions}
      footer={<Button label="Save" onPress={() => void form.handleSubmit(saveOnce)()} />}
    >
      <View style={styles.fields}>{children}</View>
      {blockedAction && (
        <ConfirmDialog
          title="Discard changes?"
          message="What you changed here has not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={() => navigation.dispatch(blockedAction)}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.lg, paddingTop: SPACING.xs } });
