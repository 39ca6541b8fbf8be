export { RecordingsScreen as default } from '@/screens/recordings/RecordingsScreen';
