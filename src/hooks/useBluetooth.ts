import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { BluetoothDevice, BluetoothStatus } from '../services/obd/bluetoothSource';

import { useAction } from './useAction';
import { useServices } from './useServices';

const STATUS_QUERY_KEY = ['bluetooth', 'status'];
/** A change in the quick settings does not hide the app, so the status is polled. */
const STATUS_POLL_INTERVAL_MS = 2000;

export function useIsScreenVisible(): boolean {
  const isAppVisible = useStore(useServices().liveStore, (state) => state.isAppVisible);
  return useIsFocused() && isAppVisible;
}

export function useBluetoothStatus(): UseQueryResult<BluetoothStatus> {
  const { bluetooth } = useServices().obd;
  return useQuery({
    queryKey: STATUS_QUERY_KEY,
    queryFn: () => bluetooth.getStatus(),
    enabled: useIsScreenVisible(),
    staleTime: 0,
    refetchInterval: STATUS_POLL_INTERVAL_MS,
  });
}

/** Reloads when the user returns from pairing in the system settings. */
export function usePairedDevices(): UseQueryResult<BluetoothDevice[]> {
  const { bluetooth } = useServices().obd;
  return useQuery({
    queryKey: ['bluetooth', 'pairedDevices'],
    queryFn: () => bluetooth.listPairedDevices(),
    enabled: useIsScreenVisible(),
    staleTime: 0,
  });
}

/** Returns the action that changes `status`: the system prompt, or the relevant page of the system settings. */
export function useChangeBluetoothStatus(status: BluetoothStatus | undefined): () => void {
  const { obd, permissions } = useServices();
  const queryClient = useQueryClient();
  return useAction(async () => {
    if (status === 'requestable') await obd.bluetooth.requestPermission();
    else if (status === 'off') await obd.bluetooth.openBluetoothSettings();
    else await permissions.openAppSettings();
    await queryClient.invalidateQueries({ queryKey: STATUS_QUERY_KEY });
  });
}
