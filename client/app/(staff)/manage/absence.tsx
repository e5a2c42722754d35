export { AbsenceScreen as default } from '@/features/planning/screens/AbsenceScreen';
