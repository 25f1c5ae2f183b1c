export { EditAppointmentScreen as default } from '@/features/appointments';
