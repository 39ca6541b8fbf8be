// Stands in for expo-localization. Change `phoneSettings` before the app starts or resumes.
export const phoneSettings = { languageTag: 'en-US', regionCode: 'US', uses24hourClock: true, timeZone: 'UTC' };

export const getLocales = () => [phoneSettings];
export const getCalendars = () => [phoneSettings];
