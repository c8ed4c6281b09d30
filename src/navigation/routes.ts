import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  Dashboard: undefined;
  Trips: undefined;
  Odometer: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Hud: undefined;
  Limiter: undefined;
  Adapter: undefined;
  TripDetail: { tripId: string };
  TripEdit: { tripId: string };
  /** Without `vehicleId` the form adds a vehicle. */
  VehicleForm: { vehicleId?: string };
  About: undefined;
};

// Types `useNavigation()` everywhere.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
