import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { Touchable } from '../../../components/Touchable';
import { useSkin } from '../../../theme/skin';
import { MeterLine, MeterLines } from '../../results/components/MeterLine';
import type { Overlooked } from '../oversights';

export function OverlookedSection({ kinds }: { readonly kinds: readonly Overlooked[] }): ReactNode {
  const { t } = useTranslation('progress');
  const skin = useSkin();
  const navigation = useNavigation();
  const count = kinds.reduce((sum, { attempts }) => sum + attempts.length, 0);
  if (count === 0) {
    return (
      <Section label={t('overlook.label')}>
        <Card>
          <AppText variant="caption" tone="inkSoft">
            {t('overlook.none')}
          </AppText>
        </Card>
      </Section>
    );
  }
  return (
    <Section label={t('overlook.label')} note={t('overlook.latest', { count })}>
      <MeterLines>
        {kinds.map((kind) => (
          <Touchable
            key={kind.oversight}
            testID={`overlooked-${kind.oversight}`}
            onPress={() => navigation.navigate('Overlooked', kind)}
          >
            <MeterLine
              name={`${t(`overlook.kinds.${kind.oversight}.name`)}\u00a0›`}
              figure={String(kind.attempts.length)}
              share={kind.attempts.length / count}
              color={skin.status.failed.ink}
            />
          </Touchable>
        ))}
      </MeterLines>
    </Section>
  );
}
