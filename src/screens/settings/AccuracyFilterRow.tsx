import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppDialog } from '../../components/AppDialog';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ListRow, RadioRow } from '../../components/ListRow';
import { useFormatter } from '../../hooks/useFormatter';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { joinQuantity } from '../../utils/formatter';

const ACCURACY_LEVELS = [
  { name: 'strict', accuracyM: 10 },
  { name: 'careful', accuracyM: 20 },
  { name: 'standard', accuracyM: 30 },
  { name: 'relaxed', accuracyM: 50 },
  { name: 'loose', accuracyM: 100 },
] as const;

export function AccuracyFilterRow(): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useFormatter();
  const updateSettings = useUpdateSettings();
  const minAccuracyM = useSettings((settings) => settings.minAccuracyM);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = (): void => setIsDialogOpen(false);

  function selectAccuracy(accuracyM: number): void {
    updateSettings({ minAccuracyM: accuracyM });
    closeDialog();
  }

  return (
    <>
      <ListRow
        icon="crosshairs-gps"
        title={t('settings.accuracy.title')}
        subtitle={t('settings.accuracy.summary', { accuracy: joinQuantity(formatLength(minAccuracyM)) })}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <AppDialog
          title={t('settings.accuracy.title')}
          message={t('settings.accuracy.message')}
          onDismiss={closeDialog}
          actions={<Button variant="text" label={t('common.cancel')} onPress={closeDialog} />}
        >
          <ListCard role="radiogroup" aria-label={t('settings.accuracy.title')}>
            {ACCURACY_LEVELS.map(({ name, accuracyM }) => (
              <RadioRow
                key={name}
                title={joinQuantity(formatLength(accuracyM))}
                subtitle={t(`settings.accuracy.levels.${name}`)}
                isSelected={accuracyM === minAccuracyM}
                onSelect={() => selectAccuracy(accuracyM)}
              />
            ))}
          </ListCard>
        </AppDialog>
      )}
    </>
  );
}
