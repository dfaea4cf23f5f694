export { ReviewScreen as default } from '@/features/quiz/screens/ReviewScreen';
