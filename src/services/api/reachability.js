import { transport } from './transport';
import { useNetworkStore } from '../../store/networkStore';

let activeProbe = null;

/** Records whether the server responds, which distinguishes one lost call from an outage. */
export function probeServer() {
  activeProbe ??= transport
    .get('/health')
    .then(
      () => useNetworkStore.setState({ isServerReachable: true }),
      () => useNetworkStore.setState({ isServerReachable: false }),
    )
    .finally(() => {
      activeProbe = null;
    });
  return activeProbe;
}
