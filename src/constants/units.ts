export const SPEED_UNITS = ['kmh', 'mph', 'kn'] as const;
export type SpeedUnit = (typeof SPEED_UNITS)[number];

export const TEMPERATURE_UNITS = ['celsius', 'fahrenheit'] as const;
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];

export const CONSUMPTION_UNITS = ['l100km', 'mpgUs', 'mpgUk'] as const;
export type ConsumptionUnit = (typeof CONSUMPTION_UNITS)[number];

export interface UnitSettings {
  unit: SpeedUnit;
  temperatureUnit: TemperatureUnit;
  consumptionUnit: ConsumptionUnit;
}

export const KMH_PER_MPS = 3.6;
export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60_000;
export const SECONDS_PER_MINUTE = 60;
export const MINUTES_PER_HOUR = 60;
export const SECONDS_PER_HOUR = 3600;
