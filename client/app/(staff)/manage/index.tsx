export { ManageClinicScreen as default } from '@/features/clinics/screens/ManageClinicScreen';
