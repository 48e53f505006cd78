import { formatPhone, type Profile } from '@microdrama/contract';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Avatar } from '@/components/avatar';
import { t } from '@/i18n';
import { sizes, space } from '@/theme';

export function ProfileCard({ profile }: { profile: Profile }) {
  const { name, username, bio, email, photoUrl, phone } = profile;
  return (
    <View style={styles.card}>
      <View style={styles.photo}>
        <Avatar ringed uri={photoUrl} name={name ?? username} size={88} />
      </View>
      <AppText role="heading" variant="section" centred>
        {name ?? t('account.profile.unnamed')}
      </AppText>
      {username ? (
        <AppText tone="secondary" centred>
          {t('common.handle', { username })}
        </AppText>
      ) : null}
      {bio ? <AppText centred>{bio}</AppText> : null}
      <AppText variant="caption" tone="muted" centred>
        {formatPhone(phone)}
      </AppText>
      {email ? (
        <AppText variant="caption" tone="muted" centred>
          {email}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingHorizontal: sizes.gutter, paddingBottom: space.xl },
  photo: { alignSelf: 'center', marginBottom: space.sm },
});
