export { NoteScreen as default } from '@/features/reports';
