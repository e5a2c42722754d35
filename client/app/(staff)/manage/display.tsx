export { DisplayLinkScreen as default } from '@/features/board/screens/DisplayLinkScreen';
