import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getLogSummary } from '../../database/backupRepository';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';
import { useStopTrip } from '../../hooks/useStopTrip';
import type { BackupHeader } from '../../services/export/backup/backupSchema';
import type { RestoreResult } from '../../services/export/backup/restore';
import type { InputFile } from '../../services/export/files';
import { getLocalDate } from '../../utils/localDate';
import { AppDialog } from '../AppDialog';
import { Button } from '../Button';

import { BackupContents } from './BackupContents';
import { useFileOperation } from './useFileOperation';

interface Preview {
  file: InputFile;
  header: BackupHeader;
  isLogEmpty: boolean;
}

export interface RestoreFlow {
  chooseBackup: () => void;
  dialog: ReactElement | null;
}

function describeResult(result: RestoreResult, translate: TFunction): string {
  const { addedTripCount, existingTripCount, addedVehicleCount, hasRestoredSettings } = result;
  return [
    translate('data.restore.addedTrips', { count: addedTripCount }),
    existingTripCount > 0 && translate('data.restore.existingTrips', { count: existingTripCount }),
    addedVehicleCount > 0 && translate('data.restore.addedVehicles', { count: addedVehicleCount }),
    hasRestoredSettings && translate('data.restore.settingsRestored'),
  ]
    .filter(Boolean)
    .join(' ');
}

export function useRestore(): RestoreFlow {
  const { t } = useTranslation();
  const { clock, database, export: exportService } = useServices();
  const { showDialog } = useFeedback();
  const { confirmStopOpenTrip } = useStopTrip();
  const { startOperation, progressDialog } = useFileOperation('restore');
  const [preview, setPreview] = useState<Preview | null>(null);
  const closePreview = (): void => setPreview(null);

  function chooseBackup(): void {
    startOperation(async (trackProgress) => {
      const [file] = await exportService.pickFiles({ allowsMultiple: false });
      if (!file) return;
      const header = await trackProgress((options) => exportService.readBackupHeader(file, options));
      // Asked before the preview, whose text depends on whether the log has a trip.
      if (!(await confirmStopOpenTrip(t('data.restore.stopTrip')))) return;
      const { tripCount } = await getLogSummary(database);
      setPreview({ file, header, isLogEmpty: tripCount === 0 });
    });
  }

  function restoreFile(file: InputFile): void {
    closePreview();
    startOperation(async (trackProgress) => {
      // A trip can start by itself while the preview is open.
      if (!(await confirmStopOpenTrip(t('data.restore.stopTrip')))) return;
      const result = await trackProgress((options) => exportService.restoreBackup(file, options));
      // The app-level dialog outlives onboarding, which ends as soon as a vehicle exists.
      const message = describeResult(result, t);
      await showDialog({ title: t('data.restore.restored'), message, actions: [], dismissLabel: t('common.done') });
    });
  }

  if (!preview) return { chooseBackup, dialog: progressDialog };

  const { createdAtMs, log, vehicles } = preview.header;
  const dialog = (
    <AppDialog
      title={t('data.restore.previewTitle')}
      message={t(preview.isLogEmpty ? 'data.restore.intoEmptyLog' : 'data.restore.intoExistingLog')}
      onDismiss={closePreview}
      actions={
        <>
          <Button label={t('data.restore.confirm')} onPress={() => restoreFile(preview.file)} />
          <Button label={t('common.cancel')} variant="text" onPress={closePreview} />
        </>
      }
    >
      <BackupContents
        log={log}
        vehicles={vehicles}
        createdOn={getLocalDate(createdAtMs, clock.getUtcOffsetMinutes(createdAtMs))}
      />
    </AppDialog>
  );
  return { chooseBackup, dialog };
}
