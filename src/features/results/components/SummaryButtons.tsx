import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../../../components/Button';
import { layout } from '../../../components/layout';

interface Props {
  readonly more: ButtonProps;
  /** In place of going Home. */
  readonly onLeave?: () => void;
}

/** A way to train on, beside Done. */
export function SummaryButtons({ more, onLeave }: Props): ReactNode {
  const navigation = useNavigation();
  const { t } = useTranslation();
  return (
    <View style={layout.equalRow}>
      <Button {...more} kind="secondary" style={layout.fill} />
      <Button
        label={t('done')}
        icon="checkmark"
        testID="summary-done"
        style={layout.fill}
        onPress={onLeave ?? (() => navigation.dispatch(StackActions.popTo('Home')))}
      />
    </View>
  );
}
