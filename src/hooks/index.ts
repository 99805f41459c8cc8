export { foldText, matcherFor, type SearchText } from './search';
export { useAnnouncement } from './use-announcement';
export { useLargeText } from './use-large-text';
export { useSearch } from './use-search';
export { useSingleFlight } from './use-single-flight';
export { useWideScreen } from './use-wide-screen';
