import { adapter } from './adapter';
import { common } from './common';
import { dashboard } from './dashboard';
import { data } from './data';
import { engine } from './engine';
import { hud } from './hud';
import { limiter } from './limiter';
import { notifications } from './notifications';
import { odometer } from './odometer';
import { onboarding } from './onboarding';
import { recording } from './recording';
import { settings } from './settings';
import { tripDetail } from './tripDetail';
import { trips } from './trips';
import { units } from './units';
import { vehicles } from './vehicles';

export const en = {
  adapter,
  common,
  dashboard,
  data,
  engine,
  hud,
  limiter,
  notifications,
  odometer,
  onboarding,
  recording,
  settings,
  tripDetail,
  trips,
  units,
  vehicles,
} as const;
