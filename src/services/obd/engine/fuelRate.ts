import { SECONDS_PER_HOUR } from '../../../constants/units';
import type { FuelType, Vehicle } from '../../../database/entities';
import type { FuelSource } from '../../../store/obdStore';
import type { PidName, PidValues } from '../protocol/pids';

const PETROL_AIR_FUEL_RATIO = 14.7;
const PETROL_DENSITY_G_PER_L = 740;
const VOLUMETRIC_EFFICIENCY = 0.85;
const AIR_MOLAR_MASS_G_PER_MOL = 28.97;
const GAS_CONSTANT_J_PER_MOL_K = 8.314;
const ZERO_CELSIUS_K = 273.15;
/** A four-stroke engine draws in its displacement once per two revolutions. */
const RPM_PER_INTAKE_CYCLE_HZ = 120;

/** `other`: alcohol, gas or electricity, for which the petrol constants do not hold either. */
export type ReportedFuel = FuelType | 'other';

/** The codes of PID 51 in SAE J1979, with the bi-fuel and hybrid variants. */
const FUEL_TYPE_CODES: [ReportedFuel, number[]][] = [
  ['petrol', [1, 9, 17]],
  ['diesel', [4, 19, 23]],
  ['other', [2, 3, 5, 6, 7, 8, 10, 11, 12, 13, 14, 18]],
];

export interface VehicleCapabilities {
  /** The PIDs that the vehicle lists and currently answers. */
  availableNames: PidName[];
  reportedFuel: ReportedFuel | null;
}

export type EngineSettings = Pick<Vehicle, 'fuelType' | 'engineDisplacementL'>;

/** The PIDs from which each source computes the fuel rate. */
export const FUEL_SOURCE_INPUTS: Record<FuelSource, PidName[]> = {
  fuelRate: ['fuelRateLph'],
  airFlow: ['massAirFlowGps'],
  estimate: ['rpm', 'manifoldPressureKpa', 'intakeAirC'],
  diesel: [],
  otherFuel: [],
  needsVehicleDetails: [],
  notReported: [],
};

export function getReportedFuel({ fuelType, compressionIgnition }: PidValues): ReportedFuel | null {
  if (compressionIgnition === 1) return 'diesel';
  return FUEL_TYPE_CODES.find(([, codes]) => fuelType !== undefined && codes.includes(fuelType))?.[0] ?? null;
}

export function selectFuelSource(capabilities: VehicleCapabilities, settings: EngineSettings): FuelSource {
  const { availableNames, reportedFuel } = capabilities;
  const hasInputs = (source: FuelSource): boolean =>
    FUEL_SOURCE_INPUTS[source].every((name) => availableNames.includes(name));
  const fuel = reportedFuel === 'diesel' ? reportedFuel : (settings.fuelType ?? reportedFuel);

  if (hasInputs('fuelRate')) return 'fuelRate';
  if (fuel === 'diesel') return 'diesel';
  if (fuel === 'other') return 'otherFuel';
  if (hasInputs('airFlow')) return 'airFlow';
  if (!hasInputs('estimate')) return 'notReported';
  return fuel === 'petrol' && settings.engineDisplacementL !== null ? 'estimate' : 'needsVehicleDetails';
}

/** The ideal gas law, applied to the air that the cylinders draw in. */
function estimateAirFlowGps(values: PidValues, displacementL: number | null): number | undefined {
  const { rpm, manifoldPressureKpa, intakeAirC } = values;
  if (rpm === undefined || manifoldPressureKpa === undefined || intakeAirC === undefined || displacementL === null) {
    return undefined;
  }
  const intakeLps = (rpm / RPM_PER_INTAKE_CYCLE_HZ) * displacementL * VOLUMETRIC_EFFICIENCY;
  const densityGPerL =
    (manifoldPressureKpa * AIR_MOLAR_MASS_G_PER_MOL) / (GAS_CONSTANT_J_PER_MOL_K * (intakeAirC + ZERO_CELSIUS_K));
  return intakeLps * densityGPerL;
}

function convertAirFlowToLph(airFlowGps: number | undefined): number | null {
  if (airFlowGps === undefined) return null;
  return (airFlowGps * SECONDS_PER_HOUR) / (PETROL_AIR_FUEL_RATIO * PETROL_DENSITY_G_PER_L);
}

/** Returns null when `source` gives no fuel rate, or `values` lacks one of its inputs. */
export function computeFuelRateLph(values: PidValues, source: FuelSource, settings: EngineSettings): number | null {
  switch (source) {
    case 'fuelRate':
      return values.fuelRateLph ?? null;
    case 'airFlow':
      return convertAirFlowToLph(values.massAirFlowGps);
    case 'estimate':
      return convertAirFlowToLph(estimateAirFlowGps(values, settings.engineDisplacementL));
    default:
      return null;
  }
}
