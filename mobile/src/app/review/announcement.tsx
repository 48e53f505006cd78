export { AnnouncementScreen as default } from '@/review/announcement-screen';
