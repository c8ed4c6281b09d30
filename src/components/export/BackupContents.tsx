import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LogSummary } from '../../database/backupRepository';
import { useFormatter } from '../../hooks/useFormatter';
import { joinQuantity } from '../../utils/formatter';
import type { LocalDate } from '../../utils/localDate';

import { FactList, type Fact } from './FactList';

interface BackupContentsProps {
  log: LogSummary;
  vehicles: { name: string }[];
  createdOn?: LocalDate;
}

export function BackupContents({ log, vehicles, createdOn }: BackupContentsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDistance, formatNumber } = useFormatter();
  const formatDay = (date: LocalDate): string => formatDate(date, { day: 'numeric', month: 'short', year: 'numeric' });

  const facts: Fact[] = [
    { icon: 'car', label: t('data.summary.vehicles'), value: vehicles.map(({ name }) => name).join(', ') },
    { icon: 'map-marker-path', label: t('data.summary.trips'), value: formatNumber(log.tripCount) },
    { icon: 'counter', label: t('common.figures.distance'), value: joinQuantity(formatDistance(log.distanceM)) },
  ];
  if (log.firstDate && log.lastDate) {
    facts.push(
      { icon: 'calendar-start', label: t('data.summary.firstTrip'), value: formatDay(log.firstDate) },
      { icon: 'calendar-end', label: t('data.summary.lastTrip'), value: formatDay(log.lastDate) },
    );
  }
  if (createdOn) facts.push({ icon: 'history', label: t('data.summary.createdOn'), value: formatDay(createdOn) });
  return <FactList facts={facts} />;
}
