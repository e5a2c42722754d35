export { QueueBoardScreen as default } from '@/features/board/screens/QueueBoardScreen';
