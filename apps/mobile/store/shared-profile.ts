import { create } from 'zustand';

/** The profile of another household member that the tabs show in place of a local one. */
export const useSharedProfileStore = create<{ profileId: string | null }>(() => ({
  profileId: null,
}));

export function selectSharedProfile(profileId: string | null): void {
  useSharedProfileStore.setState({ profileId });
}
