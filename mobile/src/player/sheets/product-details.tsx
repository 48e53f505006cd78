import { type Cue, linkHost } from '@microdrama/contract';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Artwork } from '@/components/artwork';
import { Icon } from '@/components/icon';
import { t } from '@/i18n';
import { colors, radius, space } from '@/theme';

/** The Product Sheet's content. With no cue, its product has been deleted. */
export function ProductDetails({ cue }: { cue: Cue | undefined }) {
  if (!cue) {
    return (
      <View role="alert" style={styles.gone}>
        <AppText variant="section" centred>
          {t('errors.not_found')}
        </AppText>
        <AppText tone="secondary" centred>
          {t('player.productGoneHint')}
        </AppText>
      </View>
    );
  }

  const { title, priceText, imageUrl, linkUrl } = cue.product;
  return (
    <>
      <View style={styles.product}>
        <Artwork uri={imageUrl} name={title} width={112} ratio={1} style={styles.image} />
        <View style={styles.text}>
          <AppText variant="heading">{title}</AppText>
          {priceText ? (
            <AppText variant="section" tone="action">
              {priceText}
            </AppText>
          ) : null}
        </View>
      </View>
      <View style={styles.merchant}>
        <Icon name="storefront-outline" size={22} color={colors.textSecondary} />
        <View style={styles.text}>
          <AppText variant="strong">{linkHost(linkUrl)}</AppText>
          <AppText variant="caption" tone="secondary">
            {t('player.soldBy')}
          </AppText>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  product: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  image: { borderRadius: radius.card },
  text: { flex: 1, gap: 2 },
  merchant: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  gone: { gap: space.sm, paddingVertical: space.xxxl },
});
