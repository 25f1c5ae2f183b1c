export { AppointmentRow } from './appointment-row';
export type * from './appointment.types';
export * from './appointments.queries';
export * from './appointments.repository';
