import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// Required lazily: the phone's services import native modules that throw in a browser.
const { Root } = Platform.OS === 'web' ? require('./browser/Root.js') : require('./phone/Root.js');

registerRootComponent(Root);
