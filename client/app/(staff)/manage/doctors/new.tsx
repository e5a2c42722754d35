export { NewDoctorScreen as default } from '@/features/doctors/screens/NewDoctorScreen';
