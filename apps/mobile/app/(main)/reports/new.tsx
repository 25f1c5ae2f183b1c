export { NewTranslationScreen as default } from '@/features/reports';
