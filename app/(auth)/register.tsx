export { RegisterScreen as default } from '@/src/features/accounts/new-password-screens';
