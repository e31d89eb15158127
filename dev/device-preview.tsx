import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useCallback, useState, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { App } from '../src/root';
import { AndroidDatePicker } from '../src/services/date-picker';
import { expoFileClient } from '../src/services/expo-file-client';
import { SPACING } from '../src/ui/tokens';
import { useColors } from '../src/ui/use-colors';
import type { FakeServices } from '../test/fakes/fake-services';
import { runCommand } from './commands/command-groups';
import { DevPanel } from './dev-panel';
import { createDevServices, DEFAULT_SCENARIO, shareDevDatabaseFile } from './scenarios';

/** The app on fakes in a development build. A handle at the right edge opens the panel. */
export function DevicePreview(): ReactNode {
  const colors = useColors();
  const [scenarioName, setScenarioName] = useState(DEFAULT_SCENARIO);
  const [services, setServices] = useState<FakeServices>();
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const createServices = useCallback(async () => {
    const createdServices = await createDevServices(scenarioName);
    setServices(createdServices);
    return {
      ...createdServices,
      files: expoFileClient,
      datePicker: new AndroidDatePicker(DateTimePickerAndroid),
    };
  }, [scenarioName]);

  return (
    <View style={styles.root}>
      <App
        key={scenarioName}
        createServices={createServices}
        shareDatabaseFile={() => shareDevDatabaseFile(expoFileClient)}
      />
      <Pressable
        role="button"
        aria-label="Development panel"
        hitSlop={SPACING.lg}
        onPress={() => setIsPanelOpen(true)}
        style={[styles.handle, { backgroundColor: colors.effort }]}
      />
      <Modal visible={isPanelOpen} onRequestClose={() => setIsPanelOpen(false)}>
        <ScrollView style={{ backgroundColor: colors.background }} contentContainerStyle={styles.panel}>
          <DevPanel
            scenarioName={scenarioName}
            onSelectScenario={(name) => {
              setIsPanelOpen(false);
              setScenarioName(name);
            }}
            onRunCommand={(label) => {
              setIsPanelOpen(false);
              if (services) void runCommand(services, label);
            }}
          />
        </ScrollView>
      </Modal>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  handle: { position: 'absolute', right: 0, top: '45%', width: 8, height: 56, borderRadius: 4 },
  panel: { paddingHorizontal: SPACING.lg, paddingVertical: 64 },
});
