export const recording = {
  defaultTitle: {
    drive: { morning: 'Morning drive', afternoon: 'Afternoon drive', evening: 'Evening drive', night: 'Night drive' },
    ride: { morning: 'Morning ride', afternoon: 'Afternoon ride', evening: 'Evening ride', night: 'Night ride' },
    cruise: {
      morning: 'Morning cruise',
      afternoon: 'Afternoon cruise',
      evening: 'Evening cruise',
      night: 'Night cruise',
    },
    trip: { morning: 'Morning trip', afternoon: 'Afternoon trip', evening: 'Evening trip', night: 'Night trip' },
  },
  pauseReminder: {
    title: 'Your trip is still open',
    body: 'It has been paused for 30 minutes. Open Waymeter to stop it or carry on.',
  },
} as const;
