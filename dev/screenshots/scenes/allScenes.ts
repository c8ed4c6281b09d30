import { DASHBOARD_SCENES } from './dashboard';
import { EXPORT_SCENES } from './export';
import { HISTORY_SCENES } from './history';
import { OBD_SCENES } from './obd';
import { SETTINGS_SCENES } from './settings';

export const SCENES = [...DASHBOARD_SCENES, ...SETTINGS_SCENES, ...OBD_SCENES, ...HISTORY_SCENES, ...EXPORT_SCENES];
