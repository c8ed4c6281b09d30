import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import type { Trip } from '../../database/entities';

import { PURPOSE_ICONS } from './purposeIcons';

/** The trip's purpose and note, or an invitation to add them. */
export function TripNoteCard({ trip: { id, purpose, note } }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isBlank = purpose === null && note === '';
  const titleWithoutPurpose = isBlank ? t('tripDetail.addDetails.title') : t('tripDetail.note');

  return (
    <ListCard>
      <ListRow
        icon={purpose ? PURPOSE_ICONS[purpose] : 'note-text'}
        title={purpose ? t(`trips.purposes.${purpose}`) : titleWithoutPurpose}
        subtitle={isBlank ? t('tripDetail.addDetails.subtitle') : note || undefined}
        onPress={() => navigation.navigate('TripEdit', { tripId: id })}
      />
    </ListCard>
  );
}
