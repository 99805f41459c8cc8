export { Column, Row } from './flex';
export { FocusedFieldContext, FormScrollView } from './form-scroll-view';
export { goBack } from './go-back';
export { ItemList } from './item-list';
export { Page, PageBannerContext } from './page';
export { SCROLLING } from './scrolling';
export { ThemeScope } from './theme-scope';
export { useKeyboardOverlap } from './use-keyboard-overlap';
