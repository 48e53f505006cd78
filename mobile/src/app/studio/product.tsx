import { useLocalSearchParams } from 'expo-router';

import { ProductEditorScreen } from '@/studio/products/product-editor-screen';

export default function ProductEditorRoute() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <ProductEditorScreen id={id} />;
}
