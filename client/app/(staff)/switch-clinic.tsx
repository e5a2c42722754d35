export { ClinicPickerScreen as default } from '@/features/auth/screens/ClinicPickerScreen';
