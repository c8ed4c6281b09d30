import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { MessageState } from '../../components/MessageState';
import { useFixLocationProblem } from '../../hooks/useFixLocationProblem';
import type { LocationProblem } from '../../services/permissions/locationProblem';

const ICONS: Record<LocationProblem, IconName> = {
  requestable: 'map-marker-radius',
  denied: 'map-marker-off',
  approximate: 'map-marker-question',
  disabled: 'crosshairs-off',
};

export function LocationProblemCard({ problem }: { problem: LocationProblem }): ReactElement {
  const { t } = useTranslation();
  const fixProblem = useFixLocationProblem();

  return (
    <Card style={styles.card}>
      <MessageState
        icon={ICONS[problem]}
        title={t(`dashboard.locationProblem.${problem}.title`)}
        message={t(`dashboard.locationProblem.${problem}.message`)}
      >
        <Button label={t(`dashboard.locationProblem.${problem}.action`)} onPress={fixProblem} />
      </MessageState>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingHorizontal: 0, paddingVertical: 0 },
});
