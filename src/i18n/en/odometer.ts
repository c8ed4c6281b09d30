export const odometer = {
  period: 'Period',
  periods: { day: 'Day', week: 'Week', month: 'Month', year: 'Year' },
  previous: { day: 'Previous day', week: 'Previous week', month: 'Previous month', year: 'Previous year' },
  next: { day: 'Next day', week: 'Next week', month: 'Next month', year: 'Next year' },
  range: '{{first}} to {{last}}',
  shortRange: '{{first}}–{{last}}',
  total: 'Total distance: {{distance}}',
  drivingTime: 'Driving time',
  hours: 'h',
  trips: 'Trips',
  reading: 'Odometer {{distance}}',
  unassignedHint: 'Trips of deleted vehicles',
} as const;
