export { EditScheduleScreen as default } from '@/features/planning/screens/EditScheduleScreen';
