export { AboutScreen as default } from '@/screens/settings/AboutScreen';
