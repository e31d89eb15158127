import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { StackScreen } from '../../ui/stack-screen';
import { RADIUS, SPACING } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';

const STEP_NUMBERS = [1, 2];

interface StepScreenProps {
  stepNumber: number;
  title: string;
  subtitle: string;
  footer: ReactNode;
  onSkip: () => void;
  children: ReactNode;
}

export function StepScreen({ stepNumber, onSkip, footer, children, ...screen }: StepScreenProps): ReactNode {
  const colors = useColors();
  const steps = (
    <View accessible aria-label={`Step ${stepNumber} of ${STEP_NUMBERS.length}`} style={styles.steps}>
      {STEP_NUMBERS.map((number) => (
        <View
          key={number}
          style={[
            styles.step,
            { backgroundColor: number <= stepNumber ? colors.primary : colors.benchSegment },
          ]}
        />
      ))}
    </View>
  );
  return (
    <StackScreen
      {...screen}
      actions={
        <>
          {steps}
          <Button variant="text" label="Skip" onPress={onSkip} />
        </>
      }
      footer={footer}
    >
      <View style={styles.content}>{children}</View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: SPACING.sm },
  step: { width: 22, height: 6, borderRadius: RADIUS.pill },
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.sm },
});
