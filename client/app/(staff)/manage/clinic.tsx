export { EditClinicScreen as default } from '@/features/clinics/screens/EditClinicScreen';
