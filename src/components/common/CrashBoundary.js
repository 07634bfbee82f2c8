import { Component } from 'react';

import { StateView } from './StateView';
import { t } from '../../i18n';
import { CircleAlertIcon } from '../../theme/icons';

/** The error boundary. Retry mounts the app again, and open forms return from their snapshots. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <StateView
        icon={CircleAlertIcon}
        tone="danger"
        title={t('states.crashTitle')}
        message={t('states.crashMessage')}
        action={{ label: t('common.retry'), onPress: () => this.setState({ hasCrashed: false }) }}
      />
    );
  }
}
