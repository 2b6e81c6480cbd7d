export { SaveScreen as default } from '@/features/recording';
