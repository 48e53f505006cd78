export { ReviewQueueScreen as default } from '@/review/review-queue-screen';
