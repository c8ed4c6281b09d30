import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { Icon } from '../../src/components/Icon';
import { Touchable } from '../../src/components/Touchable';
import { spacing } from '../../src/theme/tokens';
import type { Preview } from '../preview';

import { AdapterControls } from './AdapterControls';
import { DriveControls } from './DriveControls';
import { PhoneControls } from './PhoneControls';

interface PanelLayoutProps {
  preview: Preview;
  children?: ReactNode;
}

/** Puts the developer panel below the app rather than over it, so that it covers no control. */
export function PanelLayout({ preview, children }: PanelLayoutProps): ReactElement {
  const isPanelHidden = useStore(preview.simulation.store, (state) => state.isPanelHidden);
  return (
    <SafeAreaProvider>
      <View style={styles.app}>{children}</View>
      {!isPanelHidden && <DeveloperPanel preview={preview} />}
    </SafeAreaProvider>
  );
}

function DeveloperPanel({ preview }: PanelLayoutProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const [isAddingTrips, setIsAddingTrips] = useState(false);

  function addSampleTrips(): void {
    setIsAddingTrips(true);
    preview
      .addSampleTrips()
      .catch(console.error)
      .finally(() => setIsAddingTrips(false));
  }

  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.panel}>
      <Touchable
        label="Developer panel"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.handle}
      >
        <AppText variant="labelStrong" color="secondary">
          Developer panel
        </AppText>
        <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} color="secondary" size={16} />
      </Touchable>
      {isExpanded && (
        <ScrollView contentContainerStyle={styles.controls}>
          <DriveControls simulation={preview.simulation} />
          <AdapterControls adapter={preview.adapter} />
          <PhoneControls preview={preview} />
          <Button label="Add sample trips" variant="secondary" isBusy={isAddingTrips} onPress={addSampleTrips} />
        </ScrollView>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, overflow: 'hidden' },
  panel: { maxHeight: '34%', backgroundColor: 'black' },
  handle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
  },
  controls: { gap: spacing.sm, padding: spacing.sm },
});
