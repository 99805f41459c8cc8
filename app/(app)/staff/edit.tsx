export { MemberScreen as default } from '@/src/features/staff/member-screen';
