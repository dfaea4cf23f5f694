export { MessageScreen as default } from '@/features/message/screens/MessageScreen';
