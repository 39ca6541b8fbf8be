export const reports = {
  exportCsv: 'Export as CSV',
  notEnough: 'Not enough data for this range',
  failed: 'The export failed. Try again.',
} as const;
