export { NewProfileScreen } from './new-profile-screen';
export { ProfileSwitcher } from './profile-switcher';
export { useActiveProfile, useCreateProfile, useProfiles } from './profiles.queries';
export { insertProfile, listProfiles, type Profile } from './profiles.repository';
export { useProfileForm } from './use-profile-form';
