import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components/SegmentedControl';
import { TRIP_PURPOSES, type TripPurpose } from '../../database/entities';

import { PURPOSE_ICONS } from './purposeIcons';

interface PurposeControlProps {
  /** The label of the segment whose value is null. */
  nullLabel: string;
  purpose: TripPurpose | null;
  onPurposeChange: (purpose: TripPurpose | null) => void;
}

export function PurposeControl({ nullLabel, purpose, onPurposeChange }: PurposeControlProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('trips.purpose')}
      segments={[
        { value: null, label: nullLabel },
        ...TRIP_PURPOSES.map((value) => ({ value, label: t(`trips.purposes.${value}`), icon: PURPOSE_ICONS[value] })),
      ]}
      value={purpose}
      onValueChange={onPurposeChange}
    />
  );
}
