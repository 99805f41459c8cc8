export { CrashScreen as ErrorBoundary } from '@/src/features/start/crash-screen';
export { RootLayout as default } from '@/src/features/start/root-layout';
