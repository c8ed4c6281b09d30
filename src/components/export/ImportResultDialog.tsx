import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_TRIP_DISTANCE_M } from '../../constants/trips';
import { useFormatter } from '../../hooks/useFormatter';
import { describeProblem } from '../../services/export/describeProblem';
import type { ImportResult } from '../../services/export/gpx/gpxBatchImport';
import { joinQuantity } from '../../utils/formatter';
import { AppDialog } from '../AppDialog';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';

import { FactList } from './FactList';

const MAX_LISTED_FILE_COUNT = 20;

const OUTCOMES = [
  { status: 'added', icon: 'check-circle-outline' },
  { status: 'existing', icon: 'content-duplicate' },
  { status: 'short', icon: 'map-marker-distance' },
  { status: 'unusable', icon: 'clock-alert-outline' },
] as const;

function getResultKind({
  status,
  counts,
}: ImportResult): 'finished' | 'nothingNew' | 'refused' | 'cancelled' | 'failed' {
  if (status !== 'completed') return status;
  if (counts.added > 0) return 'finished';
  return counts.existing > 0 ? 'nothingNew' : 'refused';
}

interface ImportResultDialogProps {
  result: ImportResult;
  onClose: () => void;
}

export function ImportResultDialog({ result, onClose }: ImportResultDialogProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { counts, refusedFiles } = result;
  const resultKind = getResultKind(result);
  const minDistance = joinQuantity(formatter.formatLength(MIN_TRIP_DISTANCE_M));
  const facts = OUTCOMES.filter((outcome) => outcome.status === 'added' || counts[outcome.status] > 0).map(
    (outcome) => ({
      icon: outcome.icon,
      label: t(`data.import.outcomes.${outcome.status}`, { minDistance }),
      value: formatter.formatNumber(counts[outcome.status]),
    }),
  );
  const unlistedCount = refusedFiles.length - MAX_LISTED_FILE_COUNT;

  return (
    <AppDialog
      title={t(`data.import.results.${resultKind}.title`)}
      message={t(`data.import.results.${resultKind}.message`)}
      onDismiss={onClose}
      actions={<Button label={t('common.done')} onPress={onClose} />}
    >
      {resultKind !== 'refused' && <FactList facts={facts} />}
      {refusedFiles.slice(0, MAX_LISTED_FILE_COUNT).map(({ fileName, problem }, index) => (
        <Banner
          key={index}
          tone="error"
          icon="file-alert-outline"
          title={fileName}
          message={describeProblem(problem, t, formatter)}
        />
      ))}
      {unlistedCount > 0 && (
        <AppText color="secondaryText">{t('data.import.moreFiles', { count: unlistedCount })}</AppText>
      )}
    </AppDialog>
  );
}
