export { ChartScreen as default } from '@/features/chart/screens/ChartScreen';
