export { FirstProfileScreen } from './first-profile-screen';
export { ReturningScreen, SignInScreen } from './returning-screen';
export { WelcomeScreen } from './welcome-screen';
