export { createFakeLockServices as createBrowserLockServices } from '@/test/fakes/lockServices';
