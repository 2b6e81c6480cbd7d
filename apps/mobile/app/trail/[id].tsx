export { TrailScreen as default } from '@/features/trail-detail';
