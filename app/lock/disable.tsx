export { DisableLockScreen as default } from '@/src/features/lock/components/DisableLockScreen';
