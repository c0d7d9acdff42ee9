export { Screen } from './screen';
export { ScreenList } from './screen-list';
export { useScreenPadding } from './screen-padding';
