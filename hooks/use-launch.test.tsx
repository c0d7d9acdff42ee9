import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '@/test/fakes/services';

import { useLaunch } from './use-launch';

it('opens the store on a retry after the storage failed', async () => {
  const services = createFakeServices();
  jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('database is locked'));
  const { result } = renderHook(() => useLaunch(services));
  await waitFor(() => expect(result.current.status).toBe('failed'));

  await act(async () => result.current.status === 'failed' && result.current.retryLaunch());
  await waitFor(() => expect(result.current.status).toBe('ready'));
});
