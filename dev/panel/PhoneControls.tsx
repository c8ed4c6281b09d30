import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { PermissionStatus } from '../../src/services/permissions/permissionSource';
import type { Preview } from '../preview';

import { PanelChoice } from './PanelChoice';

const PERMISSION_OPTIONS: [string, PermissionStatus][] = [
  ['Granted', 'granted'],
  ['Not asked', 'requestable'],
  ['Denied', 'denied'],
];

export function PhoneControls({ preview }: { preview: Preview }): ReactElement {
  const { permissionStore } = preview.simulation;
  const permissions = useStore(permissionStore);
  const isAppVisible = useStore(preview.services.liveStore, (state) => state.isAppVisible);
  return (
    <>
      <PanelChoice
        label="Location"
        options={PERMISSION_OPTIONS}
        value={permissions.location}
        onValueChange={(location) => permissionStore.setState({ location })}
      />
      <PanelChoice
        label="Background"
        options={PERMISSION_OPTIONS}
        value={permissions.backgroundLocation}
        onValueChange={(backgroundLocation) => permissionStore.setState({ backgroundLocation })}
      />
      <PanelChoice
        label="Notifications"
        options={PERMISSION_OPTIONS}
        value={permissions.notifications}
        onValueChange={(notifications) => permissionStore.setState({ notifications })}
      />
      <PanelChoice
        label="Precision"
        options={[
          ['Precise', true],
          ['Approximate', false],
        ]}
        value={permissions.isLocationPrecise}
        onValueChange={(isLocationPrecise) => permissionStore.setState({ isLocationPrecise })}
      />
      <PanelChoice
        label="Receiver"
        options={[
          ['On', true],
          ['Off', false],
        ]}
        value={permissions.isLocationEnabled}
        onValueChange={(isLocationEnabled) => permissionStore.setState({ isLocationEnabled })}
      />
      <PanelChoice
        label="App"
        options={[
          ['Visible', true],
          ['Hidden', false],
        ]}
        value={isAppVisible}
        onValueChange={preview.dependencies.appVisibility.setVisible}
      />
    </>
  );
}
