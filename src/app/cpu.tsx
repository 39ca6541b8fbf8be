export { CpuScreen as default } from '@/screens/cpu/CpuScreen';
