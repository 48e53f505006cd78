import type { Product } from '@microdrama/contract';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { BottomSheet } from '@/components/bottom-sheet';
import { ErrorText } from '@/components/error-text';
import { ListRow } from '@/components/list-row';
import { t } from '@/i18n';
import { colors, radius, space } from '@/theme';

import { FieldGroup } from '../editor-parts';
import { NewProductButton, ProductImage, ProductList } from '../products/product-list';

interface Props {
  initial: Product | undefined;
  error: string | undefined;
  onChange: (productId: string) => void;
}

export function ProductField({ initial, error, onChange }: Props) {
  const [picked, setPicked] = useState<Product>();
  const [open, setOpen] = useState(false);
  const product = picked ?? initial;
  const close = () => setOpen(false);

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="captionStrong" tone="secondary">
        {t('studio.cue.product')}
      </AppText>
      <ListRow
        title={product?.title ?? t('studio.cue.chooseProduct')}
        label={product && t('studio.cue.chosenProduct', { title: product.title })}
        leading={product && <ProductImage product={product} />}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        style={styles.choice}
      />
      <ErrorText message={error} />
      <BottomSheet open={open} title={t('studio.products.title')} layout="fill" onClose={close}>
        <ProductList
          onChoose={(chosen) => {
            setPicked(chosen);
            onChange(chosen.id);
            close();
          }}
        />
        <FieldGroup>
          <NewProductButton onOpen={close} />
        </FieldGroup>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  choice: { borderBottomWidth: 0, borderRadius: radius.input, backgroundColor: colors.card },
});
