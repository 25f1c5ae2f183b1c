export { MissingRecordScreen as default } from '@/components/ui';
