export { TwoPlayerScreen as default } from '@/features/two-player/screens/TwoPlayerScreen';
