export { AppointmentRow } from './appointment-row';
export { getReminderInstant } from './appointment-rules';
export { AppointmentScreen } from './appointment-screen';
export type * from './appointment.types';
export * from './appointments.queries';
export * from './appointments.repository';
export { EditAppointmentScreen } from './edit-appointment-screen';
export { NewAppointmentScreen } from './new-appointment-screen';
