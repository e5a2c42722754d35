export { RootLayout as default } from '@/features/shell/screens/RootLayout';
export { CrashScreen as ErrorBoundary } from '@/shared/crash/CrashScreen';
