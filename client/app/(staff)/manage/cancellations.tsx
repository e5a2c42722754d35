export { CancellationsScreen as default } from '@/features/planning/screens/CancellationsScreen';
