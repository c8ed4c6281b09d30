import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateRange, VehicleFilter } from '../../database/tripFilter';
import { useServices } from '../../hooks/useServices';
import { Button } from '../Button';

import { useFileOperation } from './useFileOperation';

interface MileageReportButtonProps {
  dateRange: DateRange;
  vehicleFilter: VehicleFilter;
}

export function MileageReportButton({ dateRange, vehicleFilter }: MileageReportButtonProps): ReactElement {
  const { t } = useTranslation();
  const { exportMileageReport } = useServices().export;
  const { startOperation, progressDialog } = useFileOperation('export');

  function shareReport(): void {
    startOperation(async (trackProgress) => {
      const file = await trackProgress((options) =>
        exportMileageReport({ vehicle: vehicleFilter, dateRange }, options),
      );
      await file.share();
    });
  }

  return (
    <>
      <Button label={t('data.mileage.button')} icon="file-table-outline" variant="outline" onPress={shareReport} />
      {progressDialog}
    </>
  );
}
