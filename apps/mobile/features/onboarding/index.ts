export { FirstProfileScreen } from './first-profile-screen';
export { WelcomeScreen } from './welcome-screen';
