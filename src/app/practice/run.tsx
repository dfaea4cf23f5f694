export { PracticeRunScreen as default } from '@/features/practice/screens/PracticeRunScreen';
