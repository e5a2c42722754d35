export { CreateClinicScreen as default } from '@/features/clinics/screens/CreateClinicScreen';
