import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { BlankSlate } from '@shared/components';
import { ThemeRoot } from '@shared/theme';
import { useChosenScheme } from './useChosenScheme.js';

function CrashScreen({ onRetry }) {
  const { t } = useTranslation();
  const action = { label: t('action.retry'), onPress: onRetry };
  return (
    <ThemeRoot scheme={useChosenScheme()}>
      <BlankSlate
        icon="whistle-outline"
        title={t('state.crashedTitle')}
        text={t('state.crashedText')}
        action={action}
      />
    </ThemeRoot>
  );
}

export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    this.props.crashReporter.report(error);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
