import { haptics } from './haptics';

jest.mock('expo-haptics', () => {
  const rejectCall = () => Promise.reject(new Error('no vibrator'));
  return {
    ...jest.requireActual('expo-haptics'),
    selectionAsync: rejectCall,
    impactAsync: rejectCall,
    notificationAsync: rejectCall,
  };
});

test.each(['playSelection', 'playImpact', 'playSuccess', 'playError'])(
  '%s resolves on a phone without haptics',
  async (methodName) => {
    await expect(haptics[methodName]()).resolves.toBeUndefined();
  },
);
