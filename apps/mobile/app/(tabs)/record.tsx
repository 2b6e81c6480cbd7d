export { RecordScreen as default } from '@/features/recording';
