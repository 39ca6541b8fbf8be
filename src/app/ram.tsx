export { RamScreen as default } from '@/screens/ram/RamScreen';
