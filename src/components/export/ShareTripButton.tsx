import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import type { TripFileFormat } from '../../services/export/exportService';
import { AppDialog } from '../AppDialog';
import { Button } from '../Button';
import { ListCard } from '../Card';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';

import { useFileOperation } from './useFileOperation';

export function ShareTripButton({ tripId }: { tripId: string }): ReactElement {
  const { t } = useTranslation();
  const { exportTrip } = useServices().export;
  const { startOperation, progressDialog } = useFileOperation('export');
  const [isChoosingFormat, setIsChoosingFormat] = useState(false);
  const closeDialog = (): void => setIsChoosingFormat(false);

  function shareTrip(format: TripFileFormat): void {
    closeDialog();
    startOperation(async (trackProgress) => {
      const file = await trackProgress((options) => exportTrip(tripId, format, options));
      await file.share();
    });
  }

  return (
    <>
      <IconButton icon="share-variant" label={t('data.share.title')} onPress={() => setIsChoosingFormat(true)} />
      {isChoosingFormat && (
        <AppDialog
          title={t('data.share.title')}
          message={t('data.share.message')}
          onDismiss={closeDialog}
          actions={<Button label={t('common.cancel')} variant="text" onPress={closeDialog} />}
        >
          <ListCard>
            <ListRow
              icon="map-marker-path"
              title={t('data.share.gpx')}
              subtitle={t('data.share.gpxHint')}
              onPress={() => shareTrip('gpx')}
            />
            <ListRow
              icon="table"
              iconColor="secondary"
              title={t('data.share.csv')}
              subtitle={t('data.share.csvHint')}
              onPress={() => shareTrip('csv')}
            />
          </ListCard>
        </AppDialog>
      )}
      {progressDialog}
    </>
  );
}
