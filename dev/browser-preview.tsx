import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { App } from '../src/root';
import type { Services } from '../src/services/services';
import { loadFonts } from '../src/ui/load-fonts';
import { SPACING } from '../src/ui/tokens';
import { useColors } from '../src/ui/use-colors';
import { browserDatePicker } from './browser-date-picker';
import { BrowserFileClient } from './browser-file-client';
import { runCommand } from './commands/command-groups';
import { DevPanel } from './dev-panel';
import {
  createDevServices,
  DEFAULT_SCENARIO,
  SCENARIOS,
  shareDevDatabaseFile,
  type ScenarioName,
} from './scenarios';

const MIN_FRAMED_WIDTH = 760;

const files = new BrowserFileClient();

declare global {
  interface Window {
    /** Lets the panel outside the phone frame, and browser tests, drive the fakes. */
    runDevCommand?: (label: string) => Promise<void>;
  }
}

function getScenarioFromUrl(): ScenarioName {
  const name = new URLSearchParams(location.search).get('scenario') ?? '';
  return name in SCENARIOS ? (name as ScenarioName) : DEFAULT_SCENARIO;
}

async function createBrowserServices(): Promise<Services> {
  const services = await createDevServices(getScenarioFromUrl());
  window.runDevCommand = (label) => runCommand(services, label);
  // The screen benchmark times History from here, without the seeding of the scenario.
  performance.mark('services-ready');
  return { ...services, datePicker: browserDatePicker, files };
}

/** An iframe gives the app a phone-sized window, so that its sheets and toasts stay inside the frame. */
function PhoneFrame(): ReactNode {
  const colors = useColors();
  const frame = useRef<HTMLIFrameElement>(null);
  useEffect(() => void loadFonts(), []);
  return (
    <View style={[styles.desk, { backgroundColor: colors.background }]}>
      <View style={[styles.phone, { borderColor: colors.benchSegment }]}>
        <iframe ref={frame} title="Phone" src={location.href} style={{ flex: 1, border: 0 }} />
      </View>
      <ScrollView style={styles.panel}>
        <DevPanel
          scenarioName={getScenarioFromUrl()}
          onSelectScenario={(name) => location.assign(`/?scenario=${name}`)}
          onRunCommand={(label) => void frame.current?.contentWindow?.runDevCommand?.(label)}
        />
      </ScrollView>
    </View>
  );
}

/** The app on fakes: beside the panel in a wide window, alone in a narrow one. */
export function BrowserPreview(): ReactNode {
  const [isFramed] = useState(() => window.innerWidth >= MIN_FRAMED_WIDTH);
  return isFramed ? (
    <PhoneFrame />
  ) : (
    <App createServices={createBrowserServices} shareDatabaseFile={() => shareDevDatabaseFile(files)} />
  );
}

const styles = StyleSheet.create({
  desk: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxl,
    padding: SPACING.lg,
  },
  phone: { width: 424, height: '100%', maxHeight: 900, borderWidth: 6, borderRadius: 36, overflow: 'hidden' },
  panel: { maxWidth: 460, maxHeight: '100%' },
});
