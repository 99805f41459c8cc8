export { ScreenStack as default } from '@/src/features/start/screen-stack';

export const unstable_settings = { anchor: 'setup' };
