export { SetupScreen as default } from '@/src/features/settings/setup-screen';
