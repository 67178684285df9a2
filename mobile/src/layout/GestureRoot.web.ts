// No web screen uses react-native-gesture-handler, which would add 50 kB to the first download.
export { Fragment as GestureRoot } from 'react';
