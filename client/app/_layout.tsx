export { RootLayout as default } from '@/features/shell/screens/RootLayout';
