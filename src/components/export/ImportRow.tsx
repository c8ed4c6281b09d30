import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Vehicle } from '../../database/entities';
import { useServices } from '../../hooks/useServices';
import { useActiveVehicle, useVehicles } from '../../hooks/useVehicles';
import type { ImportResult } from '../../services/export/gpx/gpxBatchImport';
import { MAX_GPX_SIZE_MB } from '../../services/export/gpx/gpxImport';
import { AppDialog } from '../AppDialog';
import { Button } from '../Button';
import { ListCard } from '../Card';
import { VEHICLE_ICONS } from '../Icon';
import { ListRow, RadioRow } from '../ListRow';

import { ImportResultDialog } from './ImportResultDialog';
import { useFileOperation } from './useFileOperation';

export function ImportRow(): ReactElement {
  const { t } = useTranslation();
  const { importGpxFiles, pickFiles } = useServices().export;
  const vehicles = useVehicles();
  const activeVehicle = useActiveVehicle();
  const { startOperation, progressDialog } = useFileOperation('import');
  const [selectedVehicle, setSelectedVehicle] = useState<Vehicle | null>(null);
  const [result, setResult] = useState<ImportResult | null>(null);
  const closeDialog = (): void => setSelectedVehicle(null);

  function importFiles(vehicle: Vehicle): void {
    closeDialog();
    startOperation(async (trackProgress) => {
      const files = await pickFiles({ allowsMultiple: true });
      if (files.length > 0) setResult(await trackProgress((options) => importGpxFiles(files, vehicle, options)));
    });
  }

  return (
    <>
      <ListRow
        icon="map-plus"
        title={t('data.import.title')}
        subtitle={t('data.import.subtitle')}
        onPress={() => setSelectedVehicle(activeVehicle)}
      />
      {selectedVehicle && (
        <AppDialog
          title={t('data.import.title')}
          message={t('data.import.message', { maxSizeMb: MAX_GPX_SIZE_MB })}
          onDismiss={closeDialog}
          actions={
            <>
              <Button label={t('data.import.confirm')} onPress={() => importFiles(selectedVehicle)} />
              <Button label={t('common.cancel')} variant="text" onPress={closeDialog} />
            </>
          }
        >
          <ListCard role="radiogroup" aria-label={t('data.summary.vehicles')}>
            {vehicles.map((vehicle) => (
              <RadioRow
                key={vehicle.id}
                icon={VEHICLE_ICONS[vehicle.type]}
                title={vehicle.name}
                isSelected={vehicle.id === selectedVehicle.id}
                onSelect={() => setSelectedVehicle(vehicle)}
              />
            ))}
          </ListCard>
        </AppDialog>
      )}
      {progressDialog}
      {result && <ImportResultDialog result={result} onClose={() => setResult(null)} />}
    </>
  );
}
