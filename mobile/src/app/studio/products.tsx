export { ProductLibraryScreen as default } from '@/studio/products/product-library-screen';
