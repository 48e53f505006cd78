export { DashboardScreen as default } from '@/studio/dashboard/dashboard-screen';
