import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { DataSettingsSection } from '../../components/export/DataSettingsSection';
import { ListRow, SwitchRow } from '../../components/ListRow';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';

import { PermissionsSection } from './PermissionsSection';
import { RecordingSection } from './RecordingSection';
import { ThemeSection } from './ThemeSection';
import { EngineUnitsSection, SpeedUnitSection } from './UnitSections';
import { VehiclesSection } from './VehiclesSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();
  const isHudRpmShown = useSettings((settings) => settings.showsHudRpm);

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Settings')} />
      <ScreenScrollView>
        <SpeedUnitSection />
        <ThemeSection />
        <RecordingSection />
        <VehiclesSection />
        <EngineUnitsSection />
        <Section title={t('settings.hud.title')}>
          <ListCard>
            <SwitchRow
              icon="engine"
              iconColor="secondary"
              title={t('settings.hud.rpm')}
              subtitle={t('settings.hud.rpmHint')}
              value={isHudRpmShown}
              onValueChange={(showsHudRpm) => updateSettings({ showsHudRpm })}
            />
          </ListCard>
        </Section>
        <PermissionsSection />
        <DataSettingsSection />
        <ListCard>
          <ListRow icon="information" title={t('settings.about.row')} onPress={() => navigation.navigate('About')} />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}
