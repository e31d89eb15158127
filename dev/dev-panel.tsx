import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../src/ui/chip';
import { SectionHeading } from '../src/ui/list';
import { SPACING } from '../src/ui/tokens';
import { COMMAND_GROUPS } from './commands/command-groups';
import { SCENARIOS, type ScenarioName } from './scenarios';

interface DevPanelProps {
  scenarioName: ScenarioName;
  onSelectScenario: (scenarioName: ScenarioName) => void;
  onRunCommand: (label: string) => void;
}

export function DevPanel({ scenarioName, onSelectScenario, onRunCommand }: DevPanelProps): ReactNode {
  return (
    <View>
      <SectionHeading title="Scenario" />
      <View style={styles.chips}>
        {Object.entries(SCENARIOS).map(([name, { label }]) => (
          <Chip
            key={name}
            label={label}
            isSelected={name === scenarioName}
            onPress={() => onSelectScenario(name as ScenarioName)}
          />
        ))}
      </View>
      {Object.entries(COMMAND_GROUPS).map(([title, commands]) => (
        <View key={title}>
          <SectionHeading title={title} />
          <View style={styles.chips}>
            {Object.keys(commands).map((label) => (
              <Chip key={label} label={label} onPress={() => onRunCommand(label)} />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, paddingBottom: SPACING.md },
});
