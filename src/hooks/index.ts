export { foldText, matcherFor, type SearchText } from './search';
export { useAnnouncement } from './use-announcement';
export { useSearch } from './use-search';
export { useSingleFlight } from './use-single-flight';
export { useWideScreen } from './use-wide-screen';
