import type { Microphone } from '../StandaloneServices';

export const isRefusal = (error: unknown) =>
  error instanceof DOMException && error.name === 'NotAllowedError';

export const browserMicrophone: Microphone = {
  async request() {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    if (state !== 'prompt') return state;
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      for (const track of stream.getTracks()) track.stop();
      return 'granted';
    } catch (error) {
      if (isRefusal(error)) return 'denied';
      throw error;
    }
  },
  openSettings: null,
};
