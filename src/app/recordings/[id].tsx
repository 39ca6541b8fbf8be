export { RecordingScreen as default } from '@/screens/recordings/RecordingScreen';
