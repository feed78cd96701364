export { PasscodeSetupScreen as default } from '@/src/features/lock/components/PasscodeSetupScreen';
