import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useCameraPermission } from './scanner';

const mockSettings = { granted: false };
jest.mock('expo-camera/build/ExpoCameraManager', () => ({
  getCameraPermissionsAsync: async () => ({ ...mockSettings }),
}));

test('a camera that is allowed in the system’s settings is noticed on coming back', async () => {
  const listen = jest.spyOn(AppState, 'addEventListener');
  const { result } = await renderHook(useCameraPermission);
  await waitFor(() => expect(result.current[0]).toEqual({ granted: false }));

  mockSettings.granted = true;
  await act(async () => listen.mock.lastCall[1]('active'));
  expect(result.current[0]).toEqual({ granted: true });
});
