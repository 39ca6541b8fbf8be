/** The international symbols. A language overrides those that it writes in its own way. */
export const symbols = {
  percent: '{{value}} %',
  celsius: '{{value}} °C',
  fahrenheit: '{{value}} °F',
  gigabytes: '{{value}} GB',
  megabytes: '{{value}} MB',
  kilobytes: '{{value}} kB',
  megahertz: '{{value}} MHz',
  volts: '{{value}} V',
  milliamps: '{{value}} mA',
  milliampHours: '{{value}} mAh',
  watts: '{{value}} W',
  percentPerHour: '{{value}} %/h',
  seconds: '{{value}} s',
  minutes: '{{value}} min',
  hours: '{{value}} h',
  days: '{{value}} d',
} as const;
