export const findings = {
  title: 'Findings',
  kind: {
    heat: 'Hot spell',
    throttling: 'Throttling reported',
    load: 'High load with the screen off',
    drain: 'Battery drain with the screen off',
    memory: 'Memory pressure',
    storage: 'Storage filling up',
    storageLow: 'Storage almost full',
  },
  peakTemp: 'The battery reached {{value}}.',
  with: {
    charging: 'Charging in {{share}} of samples.',
    load: 'CPU at {{limit}} or more in {{share}} of samples.',
    screenOff: 'Screen off in {{share}} of samples.',
  },
  thermalStatus: 'Worst thermal status: {{status}}.',
  meanLoad: 'CPU usage averaged {{value}}.',
  peakRam: 'RAM use reached {{value}}.',
  lowMemory: 'The system reported low memory.',
  storageFell: 'Free space fell from {{from}} to {{to}}.',
  storageLeft: '{{share}} is free.',
  samples_one: '{{total}}\u00a0sample',
  samples_other: '{{total}}\u00a0samples',
  basis: 'History covers {{covered}} of {{range}} ({{samples}}).',
  quiet: 'All quiet',
  quietHint: 'Nothing unusual showed in what was measured.',
  tooLittle: 'Too little data to tell',
  tooLittleHint: 'History builds up while the app is open, and more slowly in the background.',
  unchecked: {
    heat: 'Heat was not checked: there was no battery temperature.',
    throttling: 'Throttling was not checked: there was no thermal status.',
    load: 'Load with the screen off was not checked: there was no exact CPU usage from such a time.',
  },
} as const;

export const drains = {
  title: 'Battery drain',
  none: 'No stretch on battery was measured in this range.',
  levels: '{{from}} → {{to}}',
  screenOn: 'Screen on in {{share}} of samples',
} as const;
