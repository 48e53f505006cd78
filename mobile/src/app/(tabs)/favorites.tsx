export { FavoritesScreen as default } from '@/catalog/favorites-screen';
