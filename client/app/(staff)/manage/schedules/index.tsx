export { ScheduleListScreen as default } from '@/features/planning/screens/ScheduleListScreen';
