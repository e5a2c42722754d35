export { BatchAddScreen as default } from '@/features/booking/screens/BatchAddScreen';
