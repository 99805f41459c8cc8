export { useBooks, useBooksState, useBusiness, useMay, useMe } from './books';
export { useClock, useToday } from './clock';
export { useAccount, useApi, useBooksKeeper, useSessionEnd } from './session';
export { useDraft } from './use-draft';
export { useHistory, type HistoryAnswer } from './use-history';
export { useLanguage } from './use-language';
export { useLatest } from './use-latest';
export { useNewId } from './use-new-id';
export { useSave, type SaveResult } from './use-save';
