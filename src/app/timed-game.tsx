export { TimedGameScreen as default } from '@/features/timed-game/screens/TimedGameScreen';
