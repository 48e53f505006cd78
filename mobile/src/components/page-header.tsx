import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/i18n';
import { sizes, space, textScale } from '@/theme';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { goBack } from './navigation';

export interface PageHeaderProps {
  title?: string;
  /** `back` unless given; `close` for a screen that rose; `none` for a tab. */
  leave?: 'back' | 'close' | 'none';
  onLeave?: () => void;
  /** At the right: an icon button. */
  action?: ReactNode;
}

export function PageHeader({ title, leave, onLeave, action }: PageHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {leave !== 'none' && (
          <IconButton
            icon={leave === 'close' ? 'chevron-down' : 'chevron-back'}
            label={t(leave === 'close' ? 'common.close' : 'common.back')}
            onPress={() => (onLeave ?? goBack)()}
          />
        )}
      </View>
      {title ? (
        <AppText
          role="heading"
          variant="heading"
          centred
          numberOfLines={1}
          maxFontSizeMultiplier={textScale.bar}
          style={styles.title}
        >
          {title}
        </AppText>
      ) : null}
      <View style={styles.side}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.xs,
  },
  side: { minWidth: sizes.target },
  title: { flex: 1 },
});
