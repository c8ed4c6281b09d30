import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getLogSummary, type LogSummary } from '../../database/backupRepository';
import { useAction } from '../../hooks/useAction';
import { useLiveState } from '../../hooks/useLiveState';
import { useServices } from '../../hooks/useServices';
import { useVehicles } from '../../hooks/useVehicles';
import { AppDialog } from '../AppDialog';
import { Button } from '../Button';
import { ListRow } from '../ListRow';

import { BackupContents } from './BackupContents';
import { useFileOperation } from './useFileOperation';

export function BackupRow(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const vehicles = useVehicles();
  const hasOpenTrip = useLiveState((state) => state.trip !== null);
  const { startOperation, progressDialog } = useFileOperation('backup');
  const [log, setLog] = useState<LogSummary | null>(null);
  const openDialog = useAction(async () => setLog(await getLogSummary(services.database)));
  const closeDialog = (): void => setLog(null);

  function shareBackup(): void {
    closeDialog();
    startOperation(async (trackProgress) => {
      const file = await trackProgress(services.export.exportBackup);
      await file.share();
    });
  }

  return (
    <>
      <ListRow
        icon="tray-arrow-up"
        title={t('data.backup.title')}
        subtitle={t('data.backup.subtitle')}
        onPress={openDialog}
      />
      {log && (
        <AppDialog
          title={t('data.backup.title')}
          message={[t('data.backup.message'), ...(hasOpenTrip ? [t('data.backup.openTrip')] : [])].join(' ')}
          onDismiss={closeDialog}
          actions={
            <>
              <Button label={t('data.backup.confirm')} icon="share-variant" onPress={shareBackup} />
              <Button label={t('common.cancel')} variant="text" onPress={closeDialog} />
            </>
          }
        >
          <BackupContents log={log} vehicles={vehicles} />
        </AppDialog>
      )}
      {progressDialog}
    </>
  );
}
