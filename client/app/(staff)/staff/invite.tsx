export { InviteStaffScreen as default } from '@/features/staff/screens/InviteStaffScreen';
