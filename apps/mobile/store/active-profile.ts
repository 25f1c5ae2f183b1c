import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { selectSharedProfile } from './shared-profile';

interface ActiveProfileState {
  /** `null`, or the id of a deleted profile, selects the first profile. */
  profileId: string | null;
}

export const useActiveProfileStore = create<ActiveProfileState>()(
  persist((): ActiveProfileState => ({ profileId: null }), {
    name: 'active-profile',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function selectProfile(profileId: string | null): void {
  selectSharedProfile(null);
  useActiveProfileStore.setState({ profileId });
}
