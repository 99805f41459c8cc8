export { NotFoundScreen as default } from '@/src/features/start/not-found-screen';
