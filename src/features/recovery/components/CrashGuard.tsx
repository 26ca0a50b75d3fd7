import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { useSkin } from '../../../theme/skin';

function WayBack({ onPress }: { readonly onPress: () => void }): ReactNode {
  const { t } = useTranslation('recovery');
  const skin = useSkin();
  return (
    <Screen footer={<Button label={t('crash.back')} icon="home-outline" onPress={onPress} />}>
      <Notice
        icon="alert-circle-outline"
        accent={skin.status.failed.ink}
        title={t('crash.title')}
        message={t('crash.message')}
      />
    </Screen>
  );
}

interface GuardState {
  readonly crashed: boolean;
}

/** Catches a rendering error. The store lies above it, so starting the screens again loses nothing. */
export class CrashGuard extends Component<{ readonly children: ReactNode }, GuardState> {
  override state: GuardState = { crashed: false };

  static getDerivedStateFromError(): GuardState {
    return { crashed: true };
  }

  override render(): ReactNode {
    return this.state.crashed ? (
      <WayBack onPress={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    );
  }
}
