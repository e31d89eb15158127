import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Services } from '../../services/services';
import { loadFonts } from '../../ui/load-fonts';
import { useColors } from '../../ui/use-colors';
import { AppProviders } from './app-providers';

export interface StartupProps {
  createServices: () => Promise<Services>;
}

/** Shows `children` once the fonts are loaded and the services are ready. */
export function Startup({ createServices, children }: StartupProps & { children: ReactNode }): ReactNode {
  const colors = useColors();
  const [services, setServices] = useState<Services>();
  useEffect(() => {
    void Promise.all([createServices(), loadFonts()]).then(([createdServices]) =>
      setServices(createdServices),
    );
  }, [createServices]);

  if (services) return <AppProviders services={services}>{children}</AppProviders>;
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, justifyContent: 'center' } });
