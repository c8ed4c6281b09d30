export const notifications = {
  speedAlert: { title: 'Over your speed limit', body: '{{speed}}, and your limit is {{limit}}.' },
  channels: {
    speedAlertSound: 'Speed alerts with sound',
    speedAlertVibration: 'Speed alerts with vibration',
    trip: 'Trip reminders',
  },
  locationService: { title: 'Waymeter is following your speed', body: 'For your trip, auto-start or speed limiter.' },
} as const;
