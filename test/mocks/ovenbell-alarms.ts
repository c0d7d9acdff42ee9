// Follows the contract in modules/ovenbell-alarms/index.ts.

function createState() {
  return { authorization: 'granted', alarmLimit: Infinity, payloads: new Map(), openedPayload: null };
}

export const mockState = createState();

export function resetMock() {
  Object.assign(mockState, createState());
}

export default {
  addListener: () => ({ remove: () => undefined }),
  cancel: async (id) => void mockState.payloads.delete(id),
  getAuthorization: async () => mockState.authorization,
  isAlarmStreamMuted: async () => false,
  listPayloads: async () => [...mockState.payloads.values()],
  openSettings: jest.fn(async () => undefined),
  async schedule({ id, payload }) {
    mockState.payloads.delete(id);
    if (mockState.authorization !== 'granted') throw new Error('Alarms are not authorized.');
    if (mockState.payloads.size >= mockState.alarmLimit) throw new Error('AlarmError.maximumLimitReached');
    mockState.payloads.set(id, payload);
  },
  async takeOpenedPayload() {
    const payload = mockState.openedPayload;
    mockState.openedPayload = null;
    return payload;
  },
};
