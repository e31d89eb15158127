export { PairingStepScreen as default } from '../../features/onboarding/pairing-step-screen';
