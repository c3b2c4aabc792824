import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

interface SnackbarMessage {
  kind: 'success' | 'info' | 'error';
  text: string;
  action?: { label: string; onPress: () => void };
}

export const useSnackbarStore = create<{ message: SnackbarMessage | null }>(() => ({
  message: null,
}));

function showMessage(message: SnackbarMessage, feedback: NotificationFeedbackType): void {
  useSnackbarStore.setState({ message });
  AccessibilityInfo.announceForAccessibility(message.text);
  void notificationAsync(feedback);
}

export function showSuccessMessage(text: string, action?: SnackbarMessage['action']): void {
  showMessage({ kind: 'success', text, action }, NotificationFeedbackType.Success);
}

export function showInfoMessage(text: string, action?: SnackbarMessage['action']): void {
  showMessage({ kind: 'info', text, action }, NotificationFeedbackType.Warning);
}

export function showErrorMessage(text: string, action?: SnackbarMessage['action']): void {
  showMessage({ kind: 'error', text, action }, NotificationFeedbackType.Error);
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ message: null });
}
