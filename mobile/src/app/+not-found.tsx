export { MissingScreen as default } from '@/components/fallback-screens';
