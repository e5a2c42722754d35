export { ScheduleDetailScreen as default } from '@/features/schedules/screens/ScheduleDetailScreen';
