import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useObdState } from '../../hooks/useObdState';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';

import { EngineReadingsCard } from './EngineReadingsCard';
import { useConnectionSummary } from './useConnectionSummary';

/** The engine readings while the adapter is live, otherwise its state. A press opens the Adapter screen. */
export function EnginePanel(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useObdState((state) => state.status);
  const hasFailure = useObdState((state) => state.failure !== null);
  const adapterLabel = useObdState((state) => state.adapter?.label);
  const { icon, color, title } = useConnectionSummary();
  const openAdapter = (): void => navigation.navigate('Adapter');

  if (status === 'live') {
    // Not one accessible element, which would hide the tiles from screen readers. Activating a tile presses it.
    return (
      <Touchable accessible={false} label={t('engine.openAdapter')} onPress={openAdapter}>
        <EngineReadingsCard />
      </Touchable>
    );
  }
  return (
    <ListCard>
      {status === 'disconnected' ? (
        <ListRow
          icon="engine"
          iconColor="secondary"
          title={t('engine.connect.title')}
          subtitle={t('engine.connect.subtitle')}
          onPress={openAdapter}
        />
      ) : (
        <ListRow
          icon={icon}
          iconColor={color}
          title={title}
          subtitle={hasFailure ? t('adapter.retriesAutomatically') : adapterLabel}
          onPress={openAdapter}
        />
      )}
    </ListCard>
  );
}
