export { BatteryScreen as default } from '@/screens/battery/BatteryScreen';
