const { version } = require('./package.json');

module.exports = {
  name: 'Phone Performance Monitor',
  slug: 'phone-performance-monitor',
  scheme: 'phone-performance-monitor',
  version,
  platforms: ['android', 'web'],
  userInterfaceStyle: 'automatic',
  android: { package: 'app.phoneperformancemonitor' },
  web: { bundler: 'metro', output: 'single' },
  plugins: ['expo-router'],
};
