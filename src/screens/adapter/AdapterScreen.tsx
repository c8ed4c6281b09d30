import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { useAction } from '../../hooks/useAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useObdState } from '../../hooks/useObdState';
import { useServices } from '../../hooks/useServices';
import { useActiveVehicle } from '../../hooks/useVehicles';

import { AdapterHelp } from './AdapterHelp';
import { ConnectionCard } from './ConnectionCard';
import { TransportTabs } from './TransportTabs';

export function AdapterScreen(): ReactElement {
  const { t } = useTranslation();
  const vehicle = useActiveVehicle();
  const rememberedLabel = useObdState((state) => (state.isAdapterRemembered ? state.adapter?.label : undefined));
  return (
    <Screen>
      <StackHeader title={t('adapter.title')} subtitle={vehicle.name} />
      <ScreenScrollView>
        <ConnectionCard />
        <TransportTabs />
        <AdapterHelp />
        {rememberedLabel !== undefined && <ForgetButton label={rememberedLabel} vehicleName={vehicle.name} />}
      </ScreenScrollView>
    </Screen>
  );
}

function ForgetButton({ label, vehicleName }: { label: string; vehicleName: string }): ReactElement {
  const { t } = useTranslation();
  const { obd } = useServices();
  const { showDialog } = useFeedback();
  const confirmForget = useAction(async () => {
    const choice = await showDialog({
      title: t('adapter.forget.title', { label }),
      message: t('adapter.forget.message', { vehicle: vehicleName }),
      actions: [{ choice: 'forget', label: t('adapter.forget.confirm'), variant: 'danger' }],
      dismissLabel: t('common.cancel'),
    });
    if (choice === 'forget') await obd.forgetAdapter();
  });
  return (
    <Button
      variant="dangerOutline"
      icon="link-variant-off"
      label={t('adapter.forget.action')}
      onPress={confirmForget}
    />
  );
}
