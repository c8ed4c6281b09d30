import { DASHBOARD_SCENES } from './dashboard';
import { EXPORT_SCENES } from './export';
import { HISTORY_SCENES } from './history';
import { OBD_SCENES } from './obd';
import { PLATFORM_SCENES } from './platform';

export const SCENES = [...DASHBOARD_SCENES, ...PLATFORM_SCENES, ...OBD_SCENES, ...HISTORY_SCENES, ...EXPORT_SCENES];
