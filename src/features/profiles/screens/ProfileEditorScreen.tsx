import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, type TextInput } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ask } from '../../../components/Dialog';
import { layout } from '../../../components/layout';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Segmented } from '../../../components/Segmented';
import { remark } from '../../../components/Remark';
import { TitleBar } from '../../../components/TitleBar';
import type { ScreenProps } from '../../../navigation/routes';
import { findPlayer } from '../../../state/appData';
import { useActions, useApp } from '../../../state/useApp';
import {
  ELO_PRESETS,
  ELO_RANGE,
  MAX_NAME_LENGTH,
  parseElo,
  type ProfileErrors,
} from '../../../training/profile';
import { Field } from '../components/Field';
import { useAskToDelete } from '../useAskToDelete';

const FIELDS = ['name', 'elo', 'start'] as const;
const PRESETS = Object.keys(ELO_PRESETS) as (keyof typeof ELO_PRESETS)[];

export function ProfileEditorScreen({ navigation, route }: ScreenProps<'ProfileEditor'>): ReactNode {
  const { t } = useTranslation(['profiles', 'common']);
  const { profileId } = route.params;
  const { draftProfile, saveProfile } = useActions();
  const players = useApp((state) => state.players);
  const [draft] = useState(() => draftProfile(profileId));
  const [form, setForm] = useState(draft);
  const [errors, setErrors] = useState<ProfileErrors>({});
  const [leavingFor, setLeavingFor] = useState<'picker' | 'home'>();
  const askToDelete = useAskToDelete(() => setLeavingFor('picker'));
  const eloField = useRef<TextInput>(null);
  const edited = findPlayer(players, profileId);
  const mode = profileId ? 'edit' : 'new';

  usePreventRemove(!leavingFor && FIELDS.some((field) => form[field] !== draft[field]), () =>
    ask({
      title: t('unsaved.title'),
      message: t('unsaved.message'),
      answers: [{ label: t('unsaved.confirm'), kind: 'danger', onPress: () => setLeavingFor('picker') }],
    }),
  );
  useEffect(() => {
    if (leavingFor === 'picker') navigation.goBack();
    if (leavingFor === 'home') navigation.reset({ routes: [{ name: 'Home' }] });
  }, [leavingFor, navigation]);

  const change = (field: (typeof FIELDS)[number], text: string): void => {
    setForm({ ...form, [field]: text });
    setErrors({ ...errors, [field]: undefined });
  };
  const save = (): void => {
    const check = saveProfile(form);
    if (check.ok) setLeavingFor(players.length === 0 ? 'home' : 'picker');
    else if (check.errors.limit) remark(t(`errors.${check.errors.limit}`));
    else setErrors(check.errors);
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <Screen
        top={<TitleBar overline={t('profiles')} title={t(mode)} />}
        footer={<Button label={t('save')} icon="checkmark" testID="profile-save" onPress={save} />}
      >
        <Field
          label={t('name')}
          help={t('nameHelp', { max: MAX_NAME_LENGTH })}
          error={errors.name && t(`errors.${errors.name}`, { max: MAX_NAME_LENGTH })}
          value={form.name}
          onChangeText={(text) => change('name', text)}
          onSubmitEditing={() => eloField.current?.focus()}
          submitBehavior="submit"
          autoFocus={mode === 'new'}
          autoCapitalize="words"
          returnKeyType="next"
          testID="profile-name"
        />
        <Field
          label={t('common:referenceElo')}
          help={t(`eloHelp.${mode}`)}
          error={errors.elo && t(`errors.${errors.elo}`, ELO_RANGE)}
          value={form.elo}
          onChangeText={(text) => change('elo', text)}
          onSubmitEditing={save}
          ref={eloField}
          inputMode="numeric"
          selectTextOnFocus
          testID="profile-elo"
        />
        <Section label={t('presets.label')}>
          <Segmented
            label={t('presets.label')}
            testID="preset"
            options={PRESETS}
            value={PRESETS.find((preset) => ELO_PRESETS[preset] === parseElo(form.elo))}
            onChange={(preset) => change('elo', String(ELO_PRESETS[preset]))}
          >
            {(preset, tone) => (
              <>
                <AppText variant="control" tone={tone}>
                  {t(`presets.${preset}`)}
                </AppText>
                <AppText variant="figureSmall" tone="inkSoft">
                  {ELO_PRESETS[preset]}
                </AppText>
              </>
            )}
          </Segmented>
        </Section>
        {form.start !== undefined && (
          <Field
            label={t('start.label')}
            help={t('start.help')}
            error={errors.start && t(`errors.${errors.start}`, ELO_RANGE)}
            value={form.start}
            onChangeText={(text) => change('start', text)}
            onSubmitEditing={save}
            inputMode="numeric"
            selectTextOnFocus
            testID="profile-start"
          />
        )}
        {edited && (
          <Button
            label={t('delete.action')}
            icon="trash-outline"
            kind="danger"
            testID="profile-delete"
            onPress={() => askToDelete(edited)}
          />
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}
