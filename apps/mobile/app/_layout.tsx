export { CrashScreen as ErrorBoundary, RootNavigator as default } from '@/shell/root-navigator';
