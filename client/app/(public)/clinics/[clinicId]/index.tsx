export { ClinicDetailScreen as default } from '@/features/directory/screens/ClinicDetailScreen';
