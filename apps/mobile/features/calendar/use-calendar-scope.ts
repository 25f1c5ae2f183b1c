import { useSharedAppointments, type SharedAppointment } from '@/features/appointments';
import { useActiveProfile, useProfiles } from '@/features/profiles';
import { listSharedProfiles, useSharedItems } from '@/features/sharing';
import { useSharedProfileStore } from '@/store/shared-profile';

/** Whose entries the calendar shows. */
export interface CalendarScope {
  /** Local profiles only. */
  profileIds: string[];
  sharedAppointments: SharedAppointment[];
  /** By profile id. Empty where the calendar shows one profile. */
  profileNames: Map<string, string>;
  selectedProfileName: string;
  /** Whether the view of all profiles differs from that of the selected one. */
  hasOtherProfiles: boolean;
  /** `false` while another member's profile is selected. */
  canAddAppointment: boolean;
}

export function useCalendarScope(isAllProfiles: boolean): CalendarScope {
  const localProfiles = useProfiles().data ?? [];
  const activeProfile = useActiveProfile();
  const sharedProfiles = listSharedProfiles(useSharedItems());
  const sharedProfileId = useSharedProfileStore((state) => state.profileId);
  const sharedAppointments = useSharedAppointments();

  const sharedProfile = sharedProfiles.find(({ id }) => id === sharedProfileId);
  const selection = {
    selectedProfileName: (sharedProfile ?? activeProfile).displayName,
    hasOtherProfiles: localProfiles.length > 1 || sharedAppointments.length > 0,
    canAddAppointment: sharedProfileId === null,
  };
  if (isAllProfiles && selection.hasOtherProfiles) {
    const profiles = [...localProfiles, ...sharedProfiles];
    return {
      ...selection,
      profileIds: localProfiles.map(({ id }) => id),
      sharedAppointments,
      profileNames: new Map(profiles.map(({ id, displayName }) => [id, displayName])),
    };
  }
  return {
    ...selection,
    profileIds: sharedProfileId === null ? [activeProfile.id] : [],
    sharedAppointments: sharedAppointments.filter(({ profileId }) => profileId === sharedProfileId),
    profileNames: new Map(),
  };
}
