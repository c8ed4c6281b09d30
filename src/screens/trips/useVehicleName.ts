import { useTranslation } from 'react-i18next';

import { useVehicles } from '../../hooks/useVehicles';

export function useVehicleName(vehicleId: string | null): string {
  const { t } = useTranslation();
  return useVehicles().find((vehicle) => vehicle.id === vehicleId)?.name ?? t('common.unassigned');
}
