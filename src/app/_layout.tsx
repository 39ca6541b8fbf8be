export { RootLayout as default } from '@/screens/shell/RootLayout';

// A link that opens a detail screen still has the tabs to go back to.
export const unstable_settings = { anchor: '(tabs)' };
