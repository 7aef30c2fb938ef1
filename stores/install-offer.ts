import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { deviceStorage } from './device-storage';

/** Whether this browser has been offered to install the app. */
const useInstallOffer = create(
  persist(() => ({ offered: false }), {
    name: 'install-offer',
    version: 1,
    storage: deviceStorage(),
    skipHydration: true,
  }),
);

/** True once, and never again. */
export async function claimInstallOffer(): Promise<boolean> {
  await useInstallOffer.persist.rehydrate();
  const { offered } = useInstallOffer.getState();
  useInstallOffer.setState({ offered: true });
  return !offered;
}
