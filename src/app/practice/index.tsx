export { PracticeSetupScreen as default } from '@/features/practice/screens/PracticeSetupScreen';
