import { router } from 'expo-router';

import { queryClient } from '@/api/query-client';
import { PageFrame } from '@/components/page-frame';
import { t } from '@/i18n';

import { productQuery } from '../queries';
import { NewProductButton, ProductList } from './product-list';

export function ProductLibraryScreen() {
  return (
    <PageFrame title={t('studio.products.title')} footer={<NewProductButton />}>
      <ProductList
        onChoose={(product) => {
          queryClient.setQueryData(productQuery(product.id).queryKey, product);
          router.push({ pathname: '/studio/product', params: { id: product.id } });
        }}
      />
    </PageFrame>
  );
}
