export { NewScheduleScreen as default } from '@/features/planning/screens/NewScheduleScreen';
