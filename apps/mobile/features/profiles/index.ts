export { DeleteProfileSheet } from './delete-profile-sheet';
export { EditProfileScreen, NewProfileScreen } from './profile-form-screen';
export { createNameSchema } from './profile-rules';
export { ProfileSwitcher } from './profile-switcher';
export {
  useActiveProfile,
  useCreateProfile,
  useInitialProfile,
  useProfile,
  useProfiles,
} from './profiles.queries';
export { insertProfile, listProfiles, type Profile } from './profiles.repository';
export { useProfileForm } from './use-profile-form';
