export const crash = {
  title: 'Something went wrong',
  advice: 'This screen could not be shown. Your history, alerts and settings are safe.',
  force: 'Force a crash',
  forceHint: 'Closes the app to test crash reporting. Turn crash reporting on first.',
} as const;
