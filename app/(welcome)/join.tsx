export { JoinScreen as default } from '@/src/features/accounts/join-screen';
