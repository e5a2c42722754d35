export { LobbyScreen as default } from '@/features/board/screens/LobbyScreen';
