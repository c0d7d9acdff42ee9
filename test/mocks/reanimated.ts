// expo-router's testing library replaces Reanimated with `react-native-reanimated/mock`, which lacks what
// react-native-sortables needs. jest.config.js maps that mock here, and the real module runs under Jest.
module.exports = jest.requireActual('react-native-reanimated');
