import { ScrollView } from 'react-native';
import type * as native from './keyboard';

// Browsers move the page out of the keyboard's way themselves.
export const KeyboardRoot: typeof native.KeyboardRoot = ({ children }) => children;
export const KeyboardScroll: typeof native.KeyboardScroll = props => <ScrollView {...props} />;
export const KeyboardRoom: typeof native.KeyboardRoom = ({ children }) => children;
export const AboveKeyboard: typeof native.AboveKeyboard = ({ children }) => children;
