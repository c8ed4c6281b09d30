import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { BluetoothPermissionRow } from '../../components/engine/BluetoothPermissionRow';
import { PermissionRow } from '../../components/PermissionRow';
import { Section } from '../../components/Section';
import { useAction } from '../../hooks/useAction';
import { useFixLocationProblem } from '../../hooks/useFixLocationProblem';
import { useLiveState } from '../../hooks/useLiveState';
import { useRequestBackgroundLocation } from '../../hooks/useRequestBackgroundLocation';
import { useServices } from '../../hooks/useServices';
import { getLocationProblem } from '../../services/permissions/locationProblem';

type Problem = ComponentProps<typeof PermissionRow>['problem'];

export function PermissionsSection(): ReactElement {
  const { t } = useTranslation();
  const { permissions: permissionService } = useServices();
  const permissions = useLiveState((state) => state.permissions);
  const locationProblem = getLocationProblem(permissions);
  const fixLocationProblem = useFixLocationProblem();
  const requestBackgroundLocation = useAction(useRequestBackgroundLocation());
  const requestNotifications = useAction(() => permissionService.requestPermission('notifications'));

  function getProblem(name: 'backgroundLocation' | 'notifications', onFix: () => void): Problem {
    if (permissions[name] === 'granted') return null;
    return { message: t(`settings.permissions.${name}.missing`), actionLabel: t('settings.permissions.allow'), onFix };
  }

  return (
    <Section title={t('settings.permissions.title')}>
      <ListCard>
        <PermissionRow
          icon="map-marker"
          title={t('settings.permissions.location.title')}
          problem={
            locationProblem && {
              message: t(`settings.permissions.location.${locationProblem}`),
              actionLabel: t(
                locationProblem === 'disabled' ? 'settings.permissions.turnOn' : 'settings.permissions.allow',
              ),
              onFix: fixLocationProblem,
            }
          }
        />
        <PermissionRow
          icon="cellphone-lock"
          title={t('settings.permissions.backgroundLocation.title')}
          problem={getProblem('backgroundLocation', requestBackgroundLocation)}
        />
        <PermissionRow
          icon="bell"
          title={t('settings.permissions.notifications.title')}
          problem={getProblem('notifications', requestNotifications)}
        />
        <BluetoothPermissionRow />
      </ListCard>
    </Section>
  );
}
