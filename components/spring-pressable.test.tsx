import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { PRESSED_SCALE } from '@/constants/motion';

import { SpringPressable } from './spring-pressable';

// Reanimated reads the system setting once, on import.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const SPRING_TIMEOUT_MS = 2000;

function getPressedStyle(isMotionReduced: boolean) {
  jest.useFakeTimers();
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  render(
    <SpringPressable accessibilityLabel="Save" onPress={jest.fn()}>
      <Text>Save</Text>
    </SpringPressable>
  );
  fireEvent(screen.getByRole('button'), 'pressIn');
  jest.advanceTimersByTime(SPRING_TIMEOUT_MS);
  return screen.getByRole('button').props.jestAnimatedStyle.value;
}

it('dims and shrinks a pressed control', () => {
  expect(getPressedStyle(false)).toEqual({ opacity: 0.8, transform: [{ scale: PRESSED_SCALE }] });
});

it('only dims a pressed control when motion is reduced', () => {
  expect(getPressedStyle(true)).toEqual({ opacity: 0.8, transform: [{ scale: 1 }] });
});
