export { StepIllustration } from './components/StepIllustration';
export { RouteLine } from './components/shapes/RouteLine';
export { OnboardingScreen } from './screens/OnboardingScreen';
