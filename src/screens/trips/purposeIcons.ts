import type { IconName } from '../../components/Icon';
import type { TripPurpose } from '../../database/entities';

export const PURPOSE_ICONS: Record<TripPurpose, IconName> = { business: 'briefcase', private: 'home' };
