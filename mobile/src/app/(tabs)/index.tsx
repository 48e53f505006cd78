export { HomeScreen as default } from '@/catalog/home-screen';
