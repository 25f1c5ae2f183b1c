import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useAppMutation, useLocalQuery, type Mutation } from '@/lib/query';
import { selectProfile, useActiveProfileStore } from '@/store/active-profile';

import {
  insertProfile,
  listProfiles,
  updateProfile,
  type Profile,
  type ProfileInput,
} from './profiles.repository';

export function useProfiles(): UseQueryResult<Profile[]> {
  return useLocalQuery(['profiles'], listProfiles);
}

export function useProfile(profileId: string): Profile | undefined {
  return useProfiles().data?.find(({ id }) => id === profileId);
}

/** For screens behind first launch, which the navigator shows only while a profile exists. */
export function useActiveProfile(): Profile {
  const profiles = useProfiles().data ?? [];
  const profileId = useActiveProfileStore((state) => state.profileId);
  const profile = profiles.find(({ id }) => id === profileId) ?? profiles[0];
  if (!profile) throw new Error('useActiveProfile() was called while no profile exists');
  return profile;
}

/** For a form, whose record must not move to another person when a reminder switches the profile. */
export function useInitialProfile(): Profile {
  const [profile] = useState(useActiveProfile());
  return profile;
}

/** Creates a profile and makes it the active one. */
export function useCreateProfile(): Mutation<void, ProfileInput> {
  return useAppMutation(async ({ database }, input) =>
    selectProfile(await insertProfile(database, input)),
  );
}

export function useUpdateProfile(profileId: string): Mutation<void, ProfileInput> {
  return useAppMutation(({ database }, input) => updateProfile(database, profileId, input));
}
