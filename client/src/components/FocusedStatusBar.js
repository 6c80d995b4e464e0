import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Screens stay mounted under others, so only the focused one may set the status bar. */
export function FocusedStatusBar({ barStyle = 'auto' }) {
  return useIsFocused() ? <StatusBar style={barStyle} /> : null;
}
