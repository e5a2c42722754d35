export { DoctorSchedulesScreen as default } from '@/features/directory/screens/DoctorSchedulesScreen';
