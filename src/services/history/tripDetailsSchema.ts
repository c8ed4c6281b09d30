import type { TFunction } from 'i18next';
import { z } from 'zod';

import { TRIP_PURPOSES } from '../../database/entities';
import type { TripDetails } from '../../database/tripRepository';

export const MAX_TRIP_TITLE_LENGTH = 80;
export const MAX_TRIP_NOTE_LENGTH = 500;

export function createTripDetailsSchema(translate: TFunction): z.ZodType<TripDetails, TripDetails> {
  const limitText = (maxLength: number): z.ZodString =>
    z.string().trim().max(maxLength, translate('trips.edit.tooLong', { maxLength }));
  return z.object({
    title: limitText(MAX_TRIP_TITLE_LENGTH).min(1, translate('trips.edit.titleRequired')),
    purpose: z.enum(TRIP_PURPOSES).nullable(),
    note: limitText(MAX_TRIP_NOTE_LENGTH),
  });
}
