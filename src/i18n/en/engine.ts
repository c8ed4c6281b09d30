export const engine = {
  connect: { title: 'Connect adapter', subtitle: 'See RPM, temperatures and fuel use' },
  openAdapter: 'Engine readings. Opens the adapter settings',
  readings: {
    rpm: 'RPM',
    loadPct: 'Load',
    coolantC: 'Coolant',
    oilC: 'Oil',
    fuelLevelPct: 'Fuel level',
    consumptionLph: 'Consumption',
  },
  fuelUsed: 'Fuel used',
  estimatedValue: '≈{{value}}',
  fuelNotes: {
    estimate: 'Consumption is an estimate from intake pressure.',
    diesel: 'No consumption: this diesel doesn’t report its fuel rate.',
    otherFuel: 'No consumption: it can’t be worked out for this fuel.',
    needsVehicleDetails: 'For consumption, add the fuel type and engine size.',
    notReported: 'No consumption: this vehicle doesn’t report it.',
  },
} as const;
