export const dashboard = {
  start: 'Start',
  stop: 'Stop',
  startTrip: 'Start trip',
  stopTrip: 'Stop trip',
  pause: 'Pause trip',
  resume: 'Resume trip',
  keepRecording: 'Keep recording',
  openTrips: 'Open trips',
  speed: 'Speed: {{speed}}',
  noSpeed: 'Speed: not available',
  odometer: 'Odometer: {{distance}}',
  hud: 'HUD',
  limiter: { on: 'Limiter on', off: 'Limiter off', over: 'Over the limit' },
  gps: {
    accuracy: '±{{accuracy}}',
    good: 'GPS ready',
    none: 'Searching',
    weak: 'Weak signal',
    off: 'No location',
    label: 'GPS: {{status}}',
  },
  vehicles: {
    open: 'Vehicle: {{name}}',
    title: 'Vehicle',
    add: 'Add vehicle',
    stopReason: 'A trip belongs to one vehicle, so it has to end before you switch.',
  },
  trip: {
    ready: 'Ready. Press Start to record a trip',
    readyAutoStart: 'Ready. A trip starts when you move',
    recording: 'Recording',
    recordingAutoStarted: 'Auto-recording',
    pausedManually: 'Paused',
    pausedAutomatically: 'Paused until you move',
    started: 'Started {{time}}',
  },
  shortTrip: {
    title: 'Too short to save',
    message: 'Trips under {{distance}} are not kept in your log.',
    discard: 'Discard trip',
  },
  stopFirst: { title: 'Stop the trip first?' },
  foregroundOnly: {
    title: 'Keep Waymeter open to record',
    message: 'Nothing is recorded while the phone is locked or another app is in front.',
    allow: 'Allow in background',
  },
  locationProblem: {
    requestable: {
      title: 'Location is needed',
      message: 'Waymeter measures your speed with GPS. Your position stays on this phone.',
      action: 'Allow location',
    },
    denied: {
      title: 'Location access is off',
      message:
        'Waymeter can’t measure speed or record trips without it. Allow location for Waymeter in your phone’s settings.',
      action: 'Open settings',
    },
    approximate: {
      title: 'Precise location is off',
      message: 'An approximate position is too coarse to measure speed. Turn on precise location for Waymeter.',
      action: 'Open settings',
    },
    disabled: {
      title: 'Location is switched off',
      message: 'Turn on Location on your phone to see your speed and record trips.',
      action: 'Open settings',
    },
  },
  writeFailure: {
    title: 'Can’t save your trip right now',
    message: 'It is held in memory and saving is retried. Free some storage and keep Waymeter running.',
  },
  notice: {
    viewTrip: 'View trip',
    continuedAfterRestart: {
      title: 'Your trip continues',
      message: 'Waymeter was closed for a short while and has picked up where it left off.',
    },
    finishedAfterRestart: {
      title: 'Your last trip was saved',
      message: 'Waymeter was closed while recording, so the trip ends at its last known position.',
    },
    discardedAfterRestart: {
      title: 'Your last trip was too short to save',
      message: 'Waymeter was closed shortly after it began.',
    },
    finishedAutomatically: {
      title: 'Your trip was saved',
      message: 'It ended by itself after a long stop.',
    },
    longPause: {
      title: 'Your trip is still open',
      message: 'It has been paused for a while. Press Stop if you have arrived.',
    },
    notRecordedWhileHidden: {
      title: 'Your trip has a gap',
      message: 'Waymeter can’t use your location in the background. The trip continues from here.',
    },
  },
} as const;
