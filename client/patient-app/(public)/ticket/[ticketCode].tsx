export { TicketScreen as default } from '@/features/tickets/screens/TicketScreen';
