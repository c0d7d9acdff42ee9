import { Dimensions } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

// The first test of a file transpiles every route that it renders.
jest.setTimeout(300_000);

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@lodev09/react-native-true-sheet', () => require('@lodev09/react-native-true-sheet/mock'));

// Jest has no layout. The tall viewport makes a list render every row of an ordinary dinner.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 20_000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 20_000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// The mocked ScrollView has no native tag, which makes Reanimated warn on every render of a sortable list.
jest.requireActual('react-native').ScrollView.prototype.getScrollableNode = () => 1;

// React Native's mocked window is 750 points wide with a font scale of 2, which selects the tablet layout.
beforeEach(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));
