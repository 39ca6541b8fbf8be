export { CompareScreen as default } from '@/screens/recordings/CompareScreen';
