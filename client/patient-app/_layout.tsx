export { RootStack as default } from '@/features/shell/screens/RootStack';
export { CrashScreen as ErrorBoundary } from '@/shared/crash/CrashScreen';
