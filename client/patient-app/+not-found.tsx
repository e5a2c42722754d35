export { FullAppRedirect as default } from '@/features/shell/screens/FullAppRedirect';
