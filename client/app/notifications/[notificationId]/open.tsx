export { JumpLinkScreen as default } from '@/features/notifications/screens/JumpLinkScreen';
