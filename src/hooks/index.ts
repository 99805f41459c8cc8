export { foldText, matcherFor, type SearchText } from './search';
export { useSearch } from './use-search';
export { useSingleFlight } from './use-single-flight';
export { useWideScreen } from './use-wide-screen';
