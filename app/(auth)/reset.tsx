export { ResetScreen as default } from '@/src/features/accounts/new-password-screens';
