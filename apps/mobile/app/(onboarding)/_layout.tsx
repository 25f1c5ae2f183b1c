export { StackNavigator as default } from '@/shell/root-navigator';

export const unstable_settings = { anchor: 'welcome' };
