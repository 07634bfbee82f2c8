import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createQueryClient } from '../../store/queryCache';
import { useLiveUpdates } from '../useLiveUpdates';

let sockets;

class FakeSocket extends EventTarget {
  close = jest.fn();

  constructor() {
    super();
    sockets.push(this);
  }

  emitEvent(type, fields) {
    act(() => void this.dispatchEvent(Object.assign(new Event(type), fields)));
  }
}

function renderLiveUpdates() {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['sites'], []);
  renderHook(useLiveUpdates, {
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    ),
  });
  return { queryClient };
}

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  globalThis.WebSocket = FakeSocket;
});

test('a closed connection is opened again', () => {
  renderLiveUpdates();

  sockets[0].emitEvent('close', { code: 1006 });
  jest.advanceTimersByTime(1000);

  expect(sockets).toHaveLength(2);
});

test('the delay grows while connecting keeps failing', () => {
  renderLiveUpdates();
  sockets[0].emitEvent('close', { code: 1006 });
  jest.advanceTimersByTime(1000);
  sockets[1].emitEvent('close', { code: 1006 });
  jest.advanceTimersByTime(2000);

  sockets[2].emitEvent('close', { code: 1006 });
  jest.advanceTimersByTime(1999);

  expect(sockets).toHaveLength(3);
});

test('a new connection catches up on what was missed', () => {
  const { queryClient } = renderLiveUpdates();

  sockets[0].emitEvent('message', { data: '{"type":"ready"}' });

  expect(queryClient.getQueryState(['sites']).isInvalidated).toBe(true);
});

test('the connection closes in the background', () => {
  renderLiveUpdates();
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  act(() => handleAppStateChange('background'));

  expect(sockets[0].close).toHaveBeenCalled();
});
