import {Component, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useTheme} from '../../context/ThemeContext';
import {PALETTES} from '../../theme/palettes';
import {EmptyState} from './EmptyState';
import {Column} from './Layout';

/** Restarting mounts the session again from storage, so queued changes survive. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  {hasError: boolean}
> {
  state = {hasError: false};

  static getDerivedStateFromError(): {hasError: boolean} {
    return {hasError: true};
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onRestart={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}

function CrashScreen({onRestart}: {onRestart: () => void}): ReactNode {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Column grow style={{backgroundColor: colors.background}}>
      <EmptyState
        icons={['triangleExclamation', 'rotateRight']}
        scene="hills"
        palette={PALETTES.crimson}
        title={t('crash.title')}
        message={t('crash.message')}
        action={{label: t('crash.restart'), onPress: onRestart}}
      />
    </Column>
  );
}
