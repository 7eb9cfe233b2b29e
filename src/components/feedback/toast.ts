import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';
import {translateError} from '../../utils/helpers/errorMessages';

function announceMessage(type: 'success' | 'error', message: string): void {
  Toast.show({type, text1: message});
  AccessibilityInfo.announceForAccessibility(message);
}

export function announceSuccess(message: string): void {
  announceMessage('success', message);
}

export function announceError(error: unknown): void {
  announceMessage('error', translateError(error));
}
