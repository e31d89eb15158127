import '@expo/metro-runtime';
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { BrowserPreview } from './browser-preview';
import { DevicePreview } from './device-preview';

registerRootComponent(Platform.OS === 'web' ? BrowserPreview : DevicePreview);
