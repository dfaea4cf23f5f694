export { SendScreen as default } from '@/features/send/screens/SendScreen';
