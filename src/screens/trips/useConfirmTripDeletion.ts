import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Trip } from '../../database/entities';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { useDeleteTrip } from '../../hooks/useTrip';
import { formatTripDistance } from '../../services/history/historyLabels';
import { joinQuantity } from '../../utils/formatter';

/** Returns a function that asks whether to delete a trip, and resolves when the user has answered. */
export function useConfirmTripDeletion(onDeleted?: () => void): (trip: Trip) => Promise<void> {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { showDialog, showMessage } = useFeedback();
  const { mutate: deleteTrip } = useDeleteTrip(() => {
    showMessage(t('trips.delete.done'));
    onDeleted?.();
  });

  return useCallback(
    async ({ id, title, distanceM }) => {
      const choice = await showDialog({
        title: t('trips.delete.title'),
        message: t('trips.delete.message', { title, distance: joinQuantity(formatTripDistance(formatter, distanceM)) }),
        actions: [{ choice: 'delete', label: t('common.delete'), variant: 'danger' }],
        dismissLabel: t('common.cancel'),
      });
      if (choice === 'delete') deleteTrip(id);
    },
    [deleteTrip, formatter, showDialog, t],
  );
}
