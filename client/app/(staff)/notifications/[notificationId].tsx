export { NotificationDetailScreen as default } from '@/features/notifications/screens/NotificationDetailScreen';
