export { useConfirm, useConfirmDiscard } from './confirm';
export { DoneSheet } from './done-sheet';
export { ScreenCover } from './screen-cover';
export { Sheet, type SheetProps } from './sheet';
export { BlankState, FailedState, LoadingState, NoMatches } from './states';
export { useToast } from './toast';
export { UiProvider } from './ui-provider';
