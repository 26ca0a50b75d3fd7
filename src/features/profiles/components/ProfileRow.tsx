import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { GlyphButton } from '../../../components/Button';
import { ask } from '../../../components/Dialog';
import { Row } from '../../../components/Row';
import { useFormats } from '../../../i18n/formats';
import { useActions } from '../../../state/useApp';
import { size, space } from '../../../theme/tokens';
import type { Player } from '../../../training/player';
import { countsOf } from '../../../training/progress';
import { useAskToDelete } from '../useAskToDelete';

export function ProfileRow({ player }: { readonly player: Player }): ReactNode {
  const { t } = useTranslation(['profiles', 'common']);
  const formats = useFormats();
  const navigation = useNavigation();
  const { chooseProfile } = useActions();
  const askToDelete = useAskToDelete();
  const { profile, progress } = player;
  const summary = `${formats.rating(progress.rating)} · ${t('common:counts.solved', { count: countsOf(progress).solved })}`;

  const choose = (): void => {
    chooseProfile(profile.id);
    navigation.reset({ routes: [{ name: 'Home' }] });
  };
  const offerOptions = (): void =>
    ask({
      title: profile.name,
      message: summary,
      answers: [
        {
          label: t('edit'),
          icon: 'pencil-outline',
          testID: 'profile-edit',
          onPress: () => navigation.navigate('ProfileEditor', { profileId: profile.id }),
        },
        {
          label: t('delete.action'),
          icon: 'trash-outline',
          kind: 'danger',
          testID: 'profile-delete',
          onPress: () => askToDelete(player),
        },
      ],
    });

  return (
    <View style={styles.row}>
      <Row
        leading={<Avatar avatar={profile.avatar} />}
        title={profile.name}
        caption={summary}
        testID="profile-row"
        onPress={choose}
        onLongPress={offerOptions}
      >
        <View style={styles.roomForOptions} />
      </Row>
      <GlyphButton
        icon="ellipsis-horizontal"
        label={t('options', { name: profile.name })}
        onPress={offerOptions}
        style={styles.options}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  roomForOptions: { width: size.iconButton },
  options: { position: 'absolute', right: space.base },
});
