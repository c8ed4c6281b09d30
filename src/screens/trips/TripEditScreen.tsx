import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import { useEffect, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { ScreenFooter, ScreenScrollView } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import type { Trip } from '../../database/entities';
import { useSaveTripDetails } from '../../hooks/useTrip';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { StackRoutes } from '../../navigation/routes';
import { createTripDetailsSchema } from '../../services/history/tripDetailsSchema';

import { PurposeControl } from './PurposeControl';
import { TripLoader } from './TripLoader';

export function TripEditScreen({ route }: StackScreenProps<StackRoutes, 'TripEdit'>): ReactElement {
  const { t } = useTranslation();
  return (
    <TripLoader
      tripId={route.params.tripId}
      fallbackTitle={t('trips.edit.heading')}
      renderTrip={(trip) => <TripForm trip={trip} />}
    />
  );
}

function TripForm({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate: saveDetails, isPending: isSaving, isSuccess: isSaved } = useSaveTripDetails(trip.id);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createTripDetailsSchema(t)),
    defaultValues: { title: trip.title, purpose: trip.purpose, note: trip.note },
  });

  useUnsavedChangesGuard(formState.isDirty && !isSaved);
  // Leaving waits for a render, in which the guard is lifted.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <>
      <StackHeader title={t('trips.edit.heading')} />
      <ScreenScrollView>
        <FormTextField control={control} name="title" label={t('trips.edit.title')} returnKeyType="done" />
        <Section title={t('trips.purpose')}>
          <Controller
            control={control}
            name="purpose"
            render={({ field }) => (
              <PurposeControl
                nullLabel={t('trips.edit.noPurpose')}
                purpose={field.value}
                onPurposeChange={field.onChange}
              />
            )}
          />
        </Section>
        <FormTextField
          control={control}
          name="note"
          label={t('trips.edit.note')}
          hint={t('trips.edit.noteHint')}
          multiline
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button label={t('common.save')} isBusy={isSaving} onPress={handleSubmit((details) => saveDetails(details))} />
      </ScreenFooter>
    </>
  );
}
