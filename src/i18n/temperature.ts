export type TempUnit = 'C' | 'F';

export const fromCelsius = (celsius: number, unit: TempUnit) => (unit === 'F' ? (celsius * 9) / 5 + 32 : celsius);
export const toCelsius = (degrees: number, unit: TempUnit) => (unit === 'F' ? ((degrees - 32) * 5) / 9 : degrees);
