export { InvitationPrompt } from './components/InvitationPrompt';
export { InvitationScreen } from './screens/InvitationScreen';
