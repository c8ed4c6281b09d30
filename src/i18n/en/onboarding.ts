export const onboarding = {
  progress: 'Step {{step}} of {{stepCount}}',
  location: {
    title: 'Your true speed,\non any vehicle',
    message: 'Waymeter uses your location to measure speed and record your trips.',
    privateTitle: 'No account, no ads',
    privateMessage: 'Trips are stored on this phone',
    offlineTitle: 'Works offline',
    offlineMessage: 'Recording needs only GPS',
    allow: 'Allow location',
  },
  background: {
    title: 'Keep recording when the screen is off',
    message:
      'Waymeter collects your location to record trips and warn you of your speed, even when the app is closed or not in use. It stays on this phone. Choose “Always” or “Allow all the time” next.',
    lockedTitle: 'Lock the phone or navigate',
    lockedMessage: 'The trip and the speed warning carry on',
    batteryTitle: 'Only when it is needed',
    batteryMessage: 'For a trip, the limiter or automatic start',
    allow: 'Allow in background',
  },
  unit: {
    title: 'How do you measure speed?',
    message: 'Distances follow your choice. You can change it in Settings.',
    kmh: { title: 'Kilometres per hour', subtitle: 'km/h and kilometres' },
    mph: { title: 'Miles per hour', subtitle: 'mph and miles' },
    kn: { title: 'Knots', subtitle: 'kn and nautical miles' },
  },
  vehicle: {
    title: 'What do you drive?',
    message: 'Each vehicle has its own odometer and speed limit. You can add more later.',
    finish: 'Go to dashboard',
  },
} as const;
