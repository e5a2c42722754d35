export { EditDoctorScreen as default } from '@/features/doctors/screens/EditDoctorScreen';
